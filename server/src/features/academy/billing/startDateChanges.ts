import type { Database } from "../../../db/query.ts";
import { updateInvoiceDueDate } from "./invoiceQueries.ts";
import { findFirstActiveDate } from "./invoiceRules.ts";
import type { BillingEntry, LedgerInvoice } from "./ledger.ts";
import { buildProrationItem, calculateProration } from "./reductionRules.ts";
import { loadTeachingPeriod } from "./teachingPeriod.ts";

export interface EntryChange {
  before: BillingEntry;
  after: BillingEntry;
}

/** The student's first active day in the invoice's period, if the change moves it. */
function findChangedStartDate({ before, after }: EntryChange, invoice: LedgerInvoice) {
  const firstDate = findFirstActiveDate(after, invoice);
  return firstDate === findFirstActiveDate(before, invoice) ? undefined : firstDate;
}

/** Recalculates an accepted proration, unless a waiver was decided on the prorated amount. */
export async function findProrationChange(
  db: Database,
  change: EntryChange,
  invoice: LedgerInvoice,
) {
  const firstDate = findChangedStartDate(change, invoice);
  const previousItem = invoice.items.find(({ kind }) => kind === "proration");
  const hasWaiver = invoice.items.some(({ kind }) => kind === "waiver");
  if (!firstDate || !previousItem || hasWaiver) return null;

  const keptItems = invoice.items.filter((item) => item !== previousItem);
  const period = await loadTeachingPeriod(db, change.after, invoice, firstDate);
  const proration = calculateProration(keptItems, period, firstDate);
  const addedItems = proration ? [buildProrationItem(proration)] : [];
  return { replacedItemId: previousItem.id, addedItems, items: [...keptItems, ...addedItems] };
}

/** A fee is never due before the student's first active day. */
export async function postponeDueDates(
  db: Database,
  change: EntryChange,
  invoices: LedgerInvoice[],
) {
  for (const invoice of invoices) {
    const firstDate = findChangedStartDate(change, invoice);
    if (firstDate && invoice.dueOn < firstDate)
      await updateInvoiceDueDate(db, invoice.id, firstDate);
  }
}
