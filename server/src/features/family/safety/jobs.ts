import { subDays } from "date-fns";
import { z } from "zod";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { deleteRowsBefore } from "../../../db/deleteRowsBefore.ts";
import { notifySharesEnded } from "./notifications.ts";
import { endInactiveShares } from "./shareQueries.ts";

/** The length of the longest six months. */
const AUDIT_RETENTION_DAYS = 184;
const ALARM_RETENTION_DAYS = 90;

export const endLocationSharesJob = defineJob({
  name: "endLocationShares",
  schedule: "* * * * *",
  workerPool: "urgent",
  // The next minute's run is the retry.
  maxAttempts: 1,
  payload: z.object({}),
  run: (_payload, context) =>
    runWithTransactionContext(context, async (transactionContext) => {
      const shares = await endInactiveShares(transactionContext.db, context.clock.now());
      await notifySharesEnded(transactionContext, shares);
    }),
});

export const purgeLocationAuditJob = defineJob({
  name: "purgeLocationAudit",
  // 03:40 in Seoul.
  schedule: "40 18 * * *",
  payload: z.object({}),
  run: (_payload, { db, clock }) =>
    deleteRowsBefore(db, "location_shares", subDays(clock.now(), AUDIT_RETENTION_DAYS)),
});

export const purgeAlarmsJob = defineJob({
  name: "purgeAlarms",
  // 03:45 in Seoul.
  schedule: "45 18 * * *",
  payload: z.object({}),
  run: (_payload, { db, clock }) =>
    deleteRowsBefore(db, "alarms", subDays(clock.now(), ALARM_RETENTION_DAYS)),
});
