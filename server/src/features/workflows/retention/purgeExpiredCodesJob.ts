import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { deleteRowsBefore } from "../../../db/deleteRowsBefore.ts";

export const purgeExpiredCodesJob = defineJob({
  name: "purgeExpiredCodes",
  payload: z.object({}),
  schedule: "17 * * * *",
  async run(_payload, { db, clock }) {
    const now = clock.now();
    await deleteRowsBefore(db, "sign_in_codes", now);
    await deleteRowsBefore(db, "link_codes", now);
    await deleteRowsBefore(db, "roster_invite_codes", now);
    await deleteRowsBefore(db, "member_invites", now);
    await deleteRowsBefore(db, "throttles", now);
  },
});
