import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate, listMonths, shiftMonth } from "../../../time/seoulTime.ts";
import { createInvoiceNotFoundError } from "./errors.ts";
import { listInvoicesById } from "./invoiceQueries.ts";
import { findFirstActiveDate } from "./invoiceRules.ts";
import { getBillingEntry } from "./issueService.ts";
import { isAdjusted, listRemovableItems, type LedgerInvoice } from "./ledger.ts";
import {
  findAccountInvoice,
  findFamilyInvoice,
  listBilledStudents,
  listMonthTotals,
} from "./readQueries.ts";
import { calculateProration } from "./reductionRules.ts";
import { loadTeachingPeriod } from "./teachingPeriod.ts";

const CHART_MONTH_COUNT = 6;

export async function getBillingMonth(
  { db, clock }: DatabaseContext,
  accountId: string,
  month: string,
) {
  const months = listMonths(shiftMonth(month, 1 - CHART_MONTH_COUNT), month);
  return {
    totals: await listMonthTotals(db, accountId, months, formatSeoulDate(clock.now())),
    students: await listBilledStudents(db, accountId, month),
  };
}

/** Offered on an unpaid, unadjusted invoice of a student who starts or returns inside its period. */
export async function findProrationOffer(db: Database, accountId: string, invoice: LedgerInvoice) {
  if (invoice.status !== "unpaid" || invoice.amountKRW === null || isAdjusted(invoice.items))
    return null;
  const entry = await getBillingEntry(db, accountId, invoice.rosterEntryId);
  const firstDate = findFirstActiveDate(entry, invoice);
  if (!firstDate || firstDate === invoice.startDate) return null;
  return calculateProration(
    invoice.items,
    await loadTeachingPeriod(db, entry, invoice, firstDate),
    firstDate,
  );
}

export async function getMemberInvoice(db: Database, accountId: string, invoiceId: string) {
  const detail = await findAccountInvoice(db, accountId, invoiceId);
  const [invoice] = await listInvoicesById(db, accountId, [invoiceId]);
  if (!detail || !invoice) throw createInvoiceNotFoundError(invoiceId);
  return {
    ...detail,
    prorationOffer: await findProrationOffer(db, accountId, invoice),
    removableItemIds: listRemovableItems(invoice.items).map(({ id }) => id),
  };
}

export async function getFamilyInvoice(db: Database, childId: string, invoiceId: string) {
  const invoice = await findFamilyInvoice(db, childId, invoiceId);
  if (!invoice) throw createInvoiceNotFoundError(invoiceId);
  const payments = invoice.payments
    .filter(({ isReversed }) => !isReversed)
    .map((payment) => ({ ...payment, recorderName: null }));
  return { ...invoice, payments };
}
