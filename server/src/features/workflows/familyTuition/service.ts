import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import { formatSeoulDate, formatSeoulMonth, shiftMonth } from "../../../time/seoulTime.ts";
import { listEnrollmentsFromMonth } from "../../family/enrollments/queries.ts";
import type { StoredEnrollment } from "../../family/enrollments/schemas.ts";
import { listLinkedSchedules } from "../familySchedule/linkedSchedules.ts";
import type { LinkedSchedule } from "../familySchedule/schemas.ts";
import { listFamilyLedgers, type FamilyLedger } from "./familyLedgers.ts";
import { listInvoiceEstimates } from "./invoiceEstimates.ts";
import { isSameLink, listLinkedInvoices } from "./linkedInvoices.ts";
import { estimateRefund, listEstimatedPeriods } from "./refundEstimates.ts";
import type { FamilyTuition, RefundEstimate, UninvoicedMonth } from "./schemas.ts";
import { listUninvoicedMonths } from "./uninvoicedMonths.ts";

export async function getFamilyTuition(
  context: DatabaseContext,
  childIds: string[],
): Promise<FamilyTuition> {
  const now = context.clock.now();
  const ledgers = await listFamilyLedgers(context, childIds);
  return {
    invoices: listLinkedInvoices(ledgers, now),
    uninvoicedMonths: listUninvoicedMonths(ledgers, now),
  };
}

export async function listRefundEstimates(
  context: DatabaseContext,
  childIds: string[],
): Promise<RefundEstimate[]> {
  const { db } = context;
  const now = context.clock.now();
  const today = formatSeoulDate(now);
  const ledgers = await listFamilyLedgers(context, childIds);
  const enrollments = await listEnrollmentsFromMonth(
    db,
    childIds,
    shiftMonth(formatSeoulMonth(now), -1),
  );
  const linkedSchedules = await listEstimatedSchedules(db, ledgers, enrollments, today);
  const uninvoicedMonths = listUninvoicedMonths(ledgers, now);
  return [
    ...(await listInvoiceEstimates(db, ledgers, enrollments, today)),
    ...enrollments.flatMap((enrollment) =>
      listFeeEstimates(enrollment, linkedSchedules, uninvoicedMonths, today),
    ),
  ];
}

/** Reads the linked academies' sessions in the periods that are estimated. */
async function listEstimatedSchedules(
  db: Database,
  ledgers: FamilyLedger[],
  enrollments: StoredEnrollment[],
  today: string,
): Promise<LinkedSchedule[]> {
  const linkedEnrollments = enrollments.filter((enrollment) =>
    ledgers.some(({ entry }) => isSameLink(entry, enrollment)),
  );
  const dates = linkedEnrollments
    .flatMap((enrollment) => listEstimatedPeriods(enrollment, today))
    .flatMap(({ startDate, endDate }) => [startDate, endDate])
    .sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate) return [];
  const childIds = linkedEnrollments.map(({ childId }) => childId);
  return listLinkedSchedules(db, childIds, { startDate, endDate });
}

/** Estimates from the fee that the family entered. */
function listFeeEstimates(
  enrollment: StoredEnrollment,
  linkedSchedules: LinkedSchedule[],
  uninvoicedMonths: UninvoicedMonth[],
  today: string,
): RefundEstimate[] {
  const linkedSchedule = linkedSchedules.find((linked) => isSameLink(linked, enrollment));
  const inactiveMonths = uninvoicedMonths
    .filter((uninvoiced) => uninvoiced.dueOn === null && isSameLink(uninvoiced, enrollment))
    .map(({ month }) => month);
  return listEstimatedPeriods(enrollment, today)
    .filter(({ month }) => !inactiveMonths.includes(month))
    .map((period) => estimateRefund(enrollment, period, linkedSchedule))
    .filter(({ amountKRW }) => amountKRW > 0);
}
