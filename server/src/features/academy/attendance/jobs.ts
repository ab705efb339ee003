import { subHours } from "date-fns";
import { z } from "zod";
import { splitIntoBatches } from "../../../collections.ts";
import { deleteRowsBefore } from "../../../db/deleteRowsBefore.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate, formatSeoulTime } from "../../../time/seoulTime.ts";
import {
  insertChangedSchedules,
  insertNotArrivedAlerts,
  listOpenAccounts,
  listRunningClasses,
} from "./jobQueries.ts";
import { notifyNotArrived } from "./notifications.ts";

const RETENTION_HOURS = 24;

export const alertNotArrivedJob = defineJob({
  name: "alertNotArrived",
  schedule: "* * * * *",
  workerPool: "urgent",
  // The next minute's run is the retry.
  maxAttempts: 1,
  payload: z.object({}),
  async run(_payload, context) {
    const now = context.clock.now();
    const today = formatSeoulDate(now);
    const classes = await listRunningClasses(context.db, today, formatSeoulTime(now));
    // One statement for every class could exceed its timeout on each run, and alert nobody.
    for (const batch of splitIntoBatches(classes)) {
      await runWithTransactionContext(context, async (transactionContext) => {
        const students = await insertNotArrivedAlerts(transactionContext.db, today, batch);
        await notifyNotArrived(transactionContext, students);
      });
    }
  },
});

export const purgeAttendanceDataJob = defineJob({
  name: "purgeAttendanceData",
  schedule: "*/10 * * * *",
  payload: z.object({}),
  async run(_payload, { db, clock }) {
    const cutoff = subHours(clock.now(), RETENTION_HOURS);
    await deleteRowsBefore(db, "scan_positions", cutoff);
    await deleteRowsBefore(db, "not_arrived_alerts", cutoff);
  },
});

export const recordWeeklySchedulesJob = defineJob({
  name: "recordWeeklySchedules",
  // 23:45 in Seoul.
  schedule: "45 14 * * *",
  payload: z.object({}),
  async run(_payload, { db, clock }) {
    const today = formatSeoulDate(clock.now());
    for (const { id } of await listOpenAccounts(db)) await insertChangedSchedules(db, id, today);
  },
});
