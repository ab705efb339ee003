import { formatSeoulMonth, shiftMonth } from "../../../time/seoulTime.ts";
import { isFeeItem, type LedgerInvoice } from "../../academy/billing/ledger.ts";
import type { FamilyLedger } from "./familyLedgers.ts";
import type { LinkedInvoice } from "./schemas.ts";

interface ChildAtAcademy {
  childId: string;
  academyId: string | null;
}

export function isSameLink(first: ChildAtAcademy, second: ChildAtAcademy): boolean {
  return first.childId === second.childId && first.academyId === second.academyId;
}

/** Whether the amount is not just the monthly fee. */
function isIrregular({ items, regularDayCount }: LedgerInvoice): boolean {
  return regularDayCount !== null || !items.every(isFeeItem);
}

/** Lists the linked academies' unpaid invoices and those of this month and the last. */
export function listLinkedInvoices(ledgers: FamilyLedger[], now: Date): LinkedInvoice[] {
  const lastMonth = shiftMonth(formatSeoulMonth(now), -1);
  return ledgers.flatMap(({ entry, invoices }) =>
    invoices
      // Nobody can record a payment in a closed account, so an unpaid invoice would stay overdue.
      .filter(
        ({ month, status }) =>
          !entry.isAccountClosed || (status !== "unpaid" && month >= lastMonth),
      )
      .map((invoice) => ({
        id: invoice.id,
        childId: entry.childId,
        academyId: entry.academyId,
        academyName: entry.academyName,
        month: invoice.month,
        dueOn: invoice.dueOn,
        amountKRW: invoice.amountKRW,
        balanceKRW: invoice.balanceKRW === null ? null : Math.max(0, invoice.balanceKRW),
        hasOneTimeItems: isIrregular(invoice),
      })),
  );
}
