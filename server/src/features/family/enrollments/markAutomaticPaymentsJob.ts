import { z } from "zod";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { insertAutomaticPaidMonths } from "./feeQueries.ts";
import { listPaymentDaysOn } from "./rules.ts";

export const markAutomaticPaymentsJob = defineJob({
  name: "markAutomaticPayments",
  // 00:05 in Seoul. It runs once a day, so that a guardian can unmark a payment that failed.
  schedule: "5 15 * * *",
  payload: z.object({}),
  async run(_payload, { db, clock }) {
    const today = formatSeoulDate(clock.now());
    await insertAutomaticPaidMonths(db, today, listPaymentDaysOn(today));
  },
});
