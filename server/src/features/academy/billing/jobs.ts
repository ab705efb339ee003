import { z } from "zod";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { defineJob } from "../../../jobs/defineJob.ts";
import { formatSeoulDate, formatSeoulMonth, shiftDate } from "../../../time/seoulTime.ts";
import { lockUnbilledEntryIds } from "./entryQueries.ts";
import { issueDueInvoices } from "./issueService.ts";
import { listUnremindedEntries } from "./reminderQueries.ts";
import { sendReminders } from "./reminderService.ts";
import { getLedgerCutoff } from "./retention.ts";
import { deleteExpiredWithdrawnEntries } from "./retentionQueries.ts";

const ISSUE_BATCH_SIZE = 100;

/** A reminder that an outage delayed is still sent this many days after the due date. */
const MAX_REMINDER_DELAY_DAYS = 3;

/** Returns the number of entries in the batch. */
async function issueNextBatch(context: DatabaseContext): Promise<number> {
  const month = formatSeoulMonth(context.clock.now());
  const rosterEntryIds = await lockUnbilledEntryIds(context.db, month, ISSUE_BATCH_SIZE);
  await issueDueInvoices(context, rosterEntryIds);
  return rosterEntryIds.length;
}

export const issueInvoicesJob = defineJob({
  name: "issueInvoices",
  // The run at midnight on the first does the work. The others catch up after an outage.
  schedule: "0 * * * *",
  payload: z.object({}),
  async run(_payload, context) {
    let entryCount;
    do {
      entryCount = await runWithTransactionContext(context, issueNextBatch);
    } while (entryCount > 0);
  },
});

export const sendDueRemindersJob = defineJob({
  name: "sendDueReminders",
  // Hourly from 10:05 to 19:05 in Seoul.
  schedule: "5 1-10 * * *",
  payload: z.object({}),
  async run(_payload, context) {
    const today = formatSeoulDate(context.clock.now());
    const accounts = await listUnremindedEntries(
      context.db,
      shiftDate(today, -MAX_REMINDER_DELAY_DAYS),
      today,
    );
    for (const { rosterEntryIds, ...account } of accounts) {
      await runWithTransactionContext(context, (transactionContext) =>
        sendReminders(transactionContext, { ...account, classIds: null }, { rosterEntryIds }),
      );
    }
  },
});

export const purgeExpiredLedgersJob = defineJob({
  name: "purgeExpiredLedgers",
  // 03:50 in Seoul.
  schedule: "50 18 * * *",
  payload: z.object({}),
  run: (_payload, { db, clock }) =>
    deleteExpiredWithdrawnEntries(db, formatSeoulDate(clock.now()), getLedgerCutoff(clock.now())),
});
