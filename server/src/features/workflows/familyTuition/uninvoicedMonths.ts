import { formatSeoulMonth, shiftMonth } from "../../../time/seoulTime.ts";
import {
  draftMonthlyInvoice,
  findFirstActiveDate,
  getTeachingPeriod,
} from "../../academy/billing/invoiceRules.ts";
import type { BillingEntry } from "../../academy/billing/ledger.ts";
import type { FamilyLedger } from "./familyLedgers.ts";
import type { UninvoicedMonth } from "./schemas.ts";

/** Whether the student is paused or withdrawn for the whole teaching period of `month`. */
function isInactiveInMonth(entry: BillingEntry, month: string): boolean {
  const isEnrolled = month >= entry.enrolledOn.slice(0, 7);
  return isEnrolled && !findFirstActiveDate(entry, getTeachingPeriod(entry, month));
}

/** Null when `month` is already billed, or the academy charges no fee. */
function findUninvoicedMonth(entry: BillingEntry, month: string) {
  if (isInactiveInMonth(entry, month)) return { month, dueOn: null };
  const draft = month >= entry.nextInvoiceMonth ? draftMonthlyInvoice(entry, month) : null;
  return draft && { month, dueOn: draft.dueOn };
}

/** Lists the months, from the last to the next, that an open account bills later or not at all. */
export function listUninvoicedMonths(ledgers: FamilyLedger[], now: Date): UninvoicedMonth[] {
  const months = [-1, 0, 1].map((offset) => shiftMonth(formatSeoulMonth(now), offset));
  return ledgers.flatMap(({ entry }) => {
    const { childId, academyId, isAccountClosed } = entry;
    if (isAccountClosed) return [];
    return months.flatMap((month) => {
      const uninvoicedMonth = findUninvoicedMonth(entry, month);
      return uninvoicedMonth ? [{ childId, academyId, ...uninvoicedMonth }] : [];
    });
  });
}
