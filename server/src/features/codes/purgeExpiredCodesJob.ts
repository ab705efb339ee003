import { z } from "zod";
import { defineJob } from "../../jobs/defineJob.ts";
import { deleteExpiredSignInCodes } from "../auth/queries.ts";
import { deleteExpiredLinkCodes } from "../linking/linkCodeQueries.ts";
import { deleteExpiredInviteCodes } from "../roster/inviteQueries.ts";
import { deleteExpiredThrottles } from "../throttles/queries.ts";

export const purgeExpiredCodesJob = defineJob({
  name: "purgeExpiredCodes",
  payload: z.object({}),
  schedule: "17 * * * *",
  async run(_payload, { db, clock }) {
    await deleteExpiredSignInCodes(db, clock.now());
    await deleteExpiredLinkCodes(db, clock.now());
    await deleteExpiredInviteCodes(db, clock.now());
    await deleteExpiredThrottles(db, clock.now());
  },
});
