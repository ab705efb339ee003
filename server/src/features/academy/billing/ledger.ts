import { sumBy } from "../../../collections.ts";
import { listDates } from "../../../time/seoulTime.ts";
import type { StatusChange } from "../rosterEntries/schemas.ts";
import type { FeeChange } from "./feeSchemas.ts";
import type { BillingSettings, Invoice, InvoiceLine } from "./schemas.ts";

/** Both dates are inclusive. */
export interface Period {
  startDate: string;
  endDate: string;
}

export interface InvoicePeriod extends Period {
  /** The days that one monthly fee covers. Null unless this is a transition period. */
  regularDayCount: number | null;
}

/** What decides a student's invoices. */
export interface BillingEntry {
  id: string;
  accountId: string;
  name: string;
  enrolledOn: string;
  /** The month in which the entry was added to the roster. No earlier month is billed. */
  addedMonth: string;
  nextInvoiceMonth: string;
  paymentDay: number;
  periodKind: BillingSettings["periodKind"];
  initialTuitionKRW: number | null;
  /** Oldest first, as is statusChanges. */
  feeChanges: FeeChange[];
  statusChanges: StatusChange[];
  /** From addedMonth on. An earlier invoice holds only arrears or charges. */
  invoicedPeriods: (InvoicePeriod & { month: string })[];
}

export interface NewItem extends InvoiceLine {
  refundDueOn?: string;
}

export interface StoredItem extends InvoiceLine {
  id: string;
  createdOn: string;
}

export interface LedgerInvoice extends Invoice, InvoicePeriod {
  rosterEntryId: string;
  studentName: string;
  /** Oldest first. */
  items: StoredItem[];
}

/** Items for a student's month. The dates apply when that month has no invoice yet. */
export interface InvoiceDraft extends InvoicePeriod {
  rosterEntryId: string;
  month: string;
  dueOn: string;
  items: NewItem[];
}

export function countDays({ startDate, endDate }: Period): number {
  return listDates(startDate, endDate).length;
}

/** Comes from the student's monthly fee. */
export function isFeeItem({ kind }: InvoiceLine): boolean {
  return kind === "tuition" || kind === "extra" || kind === "discount";
}

export function isOneTimeItem({ kind }: InvoiceLine): boolean {
  return kind === "charge" || kind === "arrears";
}

/** Comes from a pause or a withdrawal. */
export function isSettlementItem({ kind }: InvoiceLine): boolean {
  return kind === "credit" || kind === "void";
}

/** Whether a proration, a waiver or a settlement has reduced the invoice. */
export function isAdjusted(items: InvoiceLine[]): boolean {
  return items.some((item) => !isFeeItem(item) && !isOneTimeItem(item));
}

export function sumKnownAmounts(records: { amountKRW: number | null }[]): number {
  return sumBy(records, ({ amountKRW }) => amountKRW ?? 0);
}

/** Null when the tuition is unknown and no item cancels it. */
export function getBilledAmount(items: InvoiceLine[]): number | null {
  const unknownItems = items.filter(({ amountKRW }) => amountKRW === null);
  return unknownItems.length === 1 ? null : sumKnownAmounts(items);
}

/** A member's own items, unless a later reduction was computed from them. */
export function listRemovableItems(items: StoredItem[]): StoredItem[] {
  const totalKRW = sumKnownAmounts(items);
  return items
    .slice(items.findLastIndex(isSettlementItem) + 1)
    .filter((item) => !isFeeItem(item) && (item.amountKRW ?? 0) <= totalKRW);
}
