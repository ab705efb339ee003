import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulMonth, listMonths, shiftMonth } from "../../../time/seoulTime.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { advanceNextInvoiceMonth, listBillingEntries } from "./entryQueries.ts";
import { saveInvoiceItems } from "./invoiceQueries.ts";
import { draftMonthlyInvoice, listActiveDates } from "./invoiceRules.ts";
import type { BillingEntry, InvoiceDraft } from "./ledger.ts";
import { calculateCredit, findStopDate, listCreditItems } from "./reductionRules.ts";
import { loadTeachingPeriod } from "./teachingPeriod.ts";

export async function getBillingEntry(db: Database, accountId: string, rosterEntryId: string) {
  const [entry] = await listBillingEntries(db, [rosterEntryId]);
  if (entry?.accountId !== accountId) throw createRosterEntryNotFoundError({ rosterEntryId });
  return entry;
}

/** Null when the student does not stop inside the invoice's period. */
export async function findCredit(db: Database, entry: BillingEntry, invoice: InvoiceDraft) {
  const activeDates = listActiveDates(entry, invoice);
  const lastDate = findStopDate(activeDates, invoice);
  if (!lastDate) return null;
  return calculateCredit(
    invoice.items,
    await loadTeachingPeriod(db, entry, invoice, lastDate),
    activeDates,
  );
}

/**
 * Issues each invoice up to the current month that the locked entries lack. Call it before a change
 * to an entry, so that the change cannot reach a month that the job has not billed yet.
 */
export async function issueDueInvoices({ db, clock }: DatabaseContext, rosterEntryIds: string[]) {
  const currentMonth = formatSeoulMonth(clock.now());
  const drafts: InvoiceDraft[] = [];
  for (const entry of await listBillingEntries(db, rosterEntryIds)) {
    for (const month of listMonths(entry.nextInvoiceMonth, currentMonth)) {
      const draft = draftMonthlyInvoice(entry, month);
      if (!draft) continue;
      const credit = entry.statusChanges.length > 0 ? await findCredit(db, entry, draft) : null;
      drafts.push({ ...draft, items: [...draft.items, ...listCreditItems(credit)] });
    }
  }
  if (drafts.length > 0) await saveInvoiceItems(db, { drafts }, clock.now());
  await advanceNextInvoiceMonth(db, rosterEntryIds, shiftMonth(currentMonth, 1));
}

/** Issues the locked entry's due invoices, and returns the entry as it is before a change. */
export async function prepareEntryChange(
  context: DatabaseContext,
  accountId: string,
  rosterEntryId: string,
) {
  await issueDueInvoices(context, [rosterEntryId]);
  return getBillingEntry(context.db, accountId, rosterEntryId);
}
