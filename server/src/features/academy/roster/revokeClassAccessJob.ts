import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { revokeAccessEndingOn } from "./classQueries.ts";

/** No trigger fires on the day when a class change that was entered in advance takes effect. */
export const revokeClassAccessJob = defineJob({
  name: "revokeClassAccess",
  // 00:01 in Seoul.
  schedule: "1 15 * * *",
  payload: z.object({}),
  run: (_payload, { db, clock }) => revokeAccessEndingOn(db, formatSeoulDate(clock.now())),
});
