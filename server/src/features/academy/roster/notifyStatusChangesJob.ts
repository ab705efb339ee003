import { z } from "zod";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { notifyLinkedFamily } from "../rosterLinks/notifyLinkedFamily.ts";
import { claimPendingStatusNotifications } from "./statusQueries.ts";

/** Notifies a family on the first day of a status that was entered in advance. */
export const notifyStatusChangesJob = defineJob({
  name: "notifyStatusChanges",
  // 08:00 in Seoul.
  schedule: "0 23 * * *",
  payload: z.object({}),
  async run(_payload, context) {
    const today = formatSeoulDate(context.clock.now());
    await runWithTransactionContext(context, async (transactionContext) => {
      const changes = await claimPendingStatusNotifications(transactionContext.db, today);
      for (const change of changes) {
        await notifyLinkedFamily(transactionContext, change, change.status);
      }
    });
  },
});
