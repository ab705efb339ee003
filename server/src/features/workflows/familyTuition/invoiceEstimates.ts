import type { Database } from "../../../db/query.ts";
import { listRefundSteps } from "../../../domain/refund.ts";
import { listActiveDates } from "../../academy/billing/invoiceRules.ts";
import {
  isFeeItem,
  isSettlementItem,
  sumKnownAmounts,
  type BillingEntry,
  type LedgerInvoice,
} from "../../academy/billing/ledger.ts";
import {
  findStopDate,
  getRunningMonth,
  sumTeachingFee,
  trimPeriod,
} from "../../academy/billing/reductionRules.ts";
import { loadTeachingPeriod } from "../../academy/billing/teachingPeriod.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";
import type { FamilyLedger } from "./familyLedgers.ts";
import { isSameLink } from "./linkedInvoices.ts";
import type { RefundEstimate } from "./schemas.ts";

/** What `previewSettlement` would show the academy for this invoice, for each last active day. */
async function estimateInvoiceRefund(
  db: Database,
  entry: BillingEntry,
  invoice: LedgerInvoice,
  today: string,
): Promise<Omit<RefundEstimate, "enrollmentId">> {
  const { id: invoiceId, month, startDate, endDate, items, receivedKRW, refundedKRW } = invoice;
  const amountKRW = sumTeachingFee(items);
  const billedKRW = sumKnownAmounts(items.filter((item) => !isSettlementItem(item)));
  const balanceKRW = billedKRW - receivedKRW + refundedKRW;
  const { periodKind } = entry;
  const estimate = { invoiceId, month, periodKind, startDate, endDate, amountKRW, balanceKRW };

  const activeDates = listActiveDates(entry, invoice);
  const [firstDate] = activeDates;
  const lastDate = findStopDate(activeDates, invoice) ?? endDate;
  if (!firstDate || lastDate < today)
    return { ...estimate, laterKRW: 0, sessionDates: [], steps: [] };

  const activePeriod = trimPeriod(await loadTeachingPeriod(db, entry, invoice, today), firstDate);
  const { period, feeKRW, laterKRW } = getRunningMonth(amountKRW, activePeriod, today);
  return {
    ...estimate,
    startDate: period.startDate,
    endDate: period.endDate,
    amountKRW: feeKRW,
    laterKRW,
    sessionDates: period.sessions.map(({ date }) => date),
    steps: listRefundSteps(feeKRW, period).map((step) => ({
      ...step,
      refundKRW: step.refundKRW + laterKRW - balanceKRW,
    })),
  };
}

function hasKnownFee({ amountKRW, items }: LedgerInvoice): boolean {
  return amountKRW !== null && items.some(isFeeItem);
}

/** Estimates each enrollment at an open linked academy from its current invoices with a known fee. */
export async function listInvoiceEstimates(
  db: Database,
  ledgers: FamilyLedger[],
  enrollments: StoredEnrollment[],
  today: string,
): Promise<RefundEstimate[]> {
  const estimates = [];
  for (const { entry, invoices } of ledgers) {
    const billedEnrollments = enrollments.filter((enrollment) => isSameLink(enrollment, entry));
    if (entry.isAccountClosed || billedEnrollments.length === 0) continue;
    for (const invoice of invoices.filter(({ endDate }) => endDate >= today).filter(hasKnownFee)) {
      const estimate = await estimateInvoiceRefund(db, entry, invoice, today);
      estimates.push(...billedEnrollments.map(({ id }) => ({ ...estimate, enrollmentId: id })));
    }
  }
  return estimates;
}
