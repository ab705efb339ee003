import { subHours } from "date-fns";
import { z } from "zod";
import { deleteRowsBefore } from "../../../db/deleteRowsBefore.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { alertMissingStudents } from "./alertService.ts";

const RETENTION_HOURS = 24;

export const alertNotArrivedJob = defineJob({
  name: "alertNotArrived",
  schedule: "* * * * *",
  workerPool: "urgent",
  // The next minute's run is the retry.
  maxAttempts: 1,
  payload: z.object({}),
  run: (_payload, context) => alertMissingStudents(context),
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
