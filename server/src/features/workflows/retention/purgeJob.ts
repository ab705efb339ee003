import { subDays } from "date-fns";
import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { deleteFailedJobs } from "../../../jobs/queries.ts";
import { deleteRowsBefore } from "../../../db/deleteRowsBefore.ts";
import { endExpiredStudentSessions } from "../../family/linking/unpairingService.ts";

/** An edit whose response was lost can wait offline for weeks before the app repeats it. */
const IDEMPOTENCY_KEY_RETENTION_DAYS = 180;
const NOTIFICATION_RETENTION_DAYS = 90;
const FAILED_JOB_RETENTION_DAYS = 30;

export const purgeExpiredRowsJob = defineJob({
  name: "purgeExpiredRows",
  // 03:30 in Seoul.
  schedule: "30 18 * * *",
  payload: z.object({}),
  async run(_payload, context) {
    const { db, clock } = context;
    const now = clock.now();
    await endExpiredStudentSessions(context, now);
    await deleteRowsBefore(db, "sessions", now);
    await deleteRowsBefore(db, "deleted_account_tokens", now);
    await deleteRowsBefore(db, "suspensions", now);
    await deleteRowsBefore(db, "review_mailboxes", now);
    await deleteRowsBefore(db, "idempotency_keys", subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS));
    await deleteRowsBefore(db, "notifications", subDays(now, NOTIFICATION_RETENTION_DAYS));
    await deleteFailedJobs(db, FAILED_JOB_RETENTION_DAYS);
  },
});
