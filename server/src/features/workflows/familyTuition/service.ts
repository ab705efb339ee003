import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate, shiftMonth } from "../../../time/seoulTime.ts";
import { listEnrollmentsFromMonth } from "../../family/enrollments/queries.ts";
import { listLinkedSchedules } from "../familySchedule/linkedSchedules.ts";
import { listInvoiceEstimates } from "./invoiceEstimates.ts";
import { isSameLink, listLinkedInvoices } from "./linkedInvoices.ts";
import { estimateRefund, listPeriods } from "./refundEstimates.ts";
import type { FamilyTuition, UninvoicedMonth } from "./schemas.ts";
import { listUninvoicedMonths } from "./uninvoicedMonths.ts";

export async function getFamilyTuition(
  context: DatabaseContext,
  childIds: string[],
): Promise<FamilyTuition> {
  const uninvoicedMonths = await listUninvoicedMonths(context, childIds);
  return {
    invoices: await listLinkedInvoices(context, childIds),
    uninvoicedMonths,
    refundEstimates: await listRefundEstimates(context, childIds, uninvoicedMonths),
  };
}

/** An academy counts from the first of the month or from the payment day, so both are estimated. */
async function listRefundEstimates(
  { db, clock }: DatabaseContext,
  childIds: string[],
  uninvoicedMonths: UninvoicedMonth[],
) {
  const today = formatSeoulDate(clock.now());
  const previousMonth = shiftMonth(today.slice(0, 7), -1);
  const enrollments = await listEnrollmentsFromMonth(db, childIds, previousMonth);
  const linkedSchedules = await listLinkedSchedules(db, childIds, {
    startDate: `${previousMonth}-01`,
    endDate: `${shiftMonth(previousMonth, 3)}-15`,
  });

  const startDays = new Set([1, ...enrollments.flatMap(({ paymentDay }) => paymentDay ?? [])]);
  const estimates = [...startDays].flatMap((startDay) => {
    const periods = listPeriods(startDay, today);
    return enrollments
      .filter(({ paymentDay }) => startDay === 1 || startDay === paymentDay)
      .flatMap((enrollment) => {
        const linkedSchedule = linkedSchedules.find((linked) => isSameLink(linked, enrollment));
        const inactiveMonths = uninvoicedMonths
          .filter((uninvoiced) => uninvoiced.dueOn === null && isSameLink(uninvoiced, enrollment))
          .map(({ month }) => month);
        return periods
          .filter(({ month }) => !inactiveMonths.includes(month))
          .map((period) => estimateRefund(enrollment, period, linkedSchedule));
      });
  });
  return [
    ...(await listInvoiceEstimates(db, enrollments, today)),
    ...estimates.filter(({ amountKRW }) => amountKRW > 0),
  ];
}
