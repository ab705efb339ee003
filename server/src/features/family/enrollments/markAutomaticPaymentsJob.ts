import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { insertAutomaticPaidMonths } from "./feeQueries.ts";

export const markAutomaticPaymentsJob = defineJob({
  name: "markAutomaticPayments",
  // Hourly, so that an outage does not skip a payment day.
  schedule: "5 * * * *",
  payload: z.object({}),
  async run(_payload, { db, clock }) {
    await insertAutomaticPaidMonths(db, formatSeoulDate(clock.now()));
  },
});
