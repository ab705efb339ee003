import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import type { Schemas } from "../../api/types";
import type { Child, Enrollment } from "../../types/household";
import { sumBy } from "../collections";
import { shiftMonth } from "../dates";
import { formatEnrollmentLabel } from "./enrollmentText";
import {
  getMonthlyItems,
  getOneTimeCosts,
  isActiveInMonth,
  isSameLink,
  sumFeeItems,
  type FeeItem,
} from "./fees";
import { calculateHouseholdTotal, calculateRecurringTotal } from "./householdTotals";

export const DUE_SOON_DAYS = 7;

type Invoice = Schemas["LinkedInvoice"];

export type LinkedBilling = Pick<Schemas["FamilyTuition"], "invoices" | "uninvoicedMonths">;

/** What one academy is owed for one child and month. The amounts are null when unknown. */
export type DueItem = {
  key: string;
  child: Child;
  label: string;
  month: string;
  dueOn: string | null;
  amountKRW: number | null;
  balanceKRW: number | null;
} & (
  | { source: "invoice"; invoiceId: string }
  | {
      source: "enrollment";
      enrollmentId: string;
      isAutoPaid: boolean;
      paidMonth?: Schemas["PaidMonth"];
    }
);

interface FeeDifference {
  invoice: Invoice;
  invoicedKRW: number;
  recordedKRW: number;
  enrollment: Enrollment;
  /** The enrollment's monthly items, with the difference added to the first fee. */
  suggestedItems: FeeItem[];
}

/** Days 29 to 31 fall on the last day of a shorter month. */
function getDueDate(month: string, paymentDay: number | null): string | null {
  if (paymentDay === null) return null;
  const day = Math.min(paymentDay, getDaysInMonth(parseISO(month)));
  return `${month}-${String(day).padStart(2, "0")}`;
}

export function countDaysUntil(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** The one-time costs that were added after the month was marked as paid. */
function calculateAddedCosts(enrollment: Enrollment, { month, oneTimeKRW }: Schemas["PaidMonth"]) {
  return Math.max(0, sumFeeItems(getOneTimeCosts(enrollment, month)) - oneTimeKRW);
}

function createEnrollmentItem(
  child: Child,
  enrollment: Enrollment,
  month: string,
  dueOn: string | null,
): DueItem {
  const amountKRW = calculateHouseholdTotal([enrollment], month);
  const paidMonth = enrollment.paidMonths.find((candidate) => candidate.month === month);
  return {
    key: enrollment.id + month,
    source: "enrollment",
    enrollmentId: enrollment.id,
    child,
    label: formatEnrollmentLabel(enrollment, child.enrollments),
    month,
    dueOn,
    amountKRW,
    balanceKRW: paidMonth
      ? Math.min(amountKRW, calculateAddedCosts(enrollment, paidMonth))
      : amountKRW,
    isAutoPaid: enrollment.isAutoPaid,
    paidMonth,
  };
}

function createInvoiceItem(child: Child, invoice: Invoice): DueItem {
  const { academyId, academyName: label, month, dueOn, amountKRW, balanceKRW } = invoice;
  const key = child.id + academyId + month;
  return {
    key,
    source: "invoice",
    invoiceId: invoice.id,
    child,
    label,
    month,
    dueOn,
    amountKRW,
    balanceKRW,
  };
}

/** A linked academy decides the due date, and is owed nothing by a paused or withdrawn student. */
function findEnrollmentItem(
  child: Child,
  enrollment: Enrollment,
  { uninvoicedMonths }: LinkedBilling,
  month: string,
): DueItem | null {
  const linkedMonth = uninvoicedMonths.find(
    (candidate) => candidate.month === month && isSameLink(candidate, enrollment),
  );
  if (linkedMonth?.dueOn === null) return null;
  const dueOn = linkedMonth?.dueOn ?? getDueDate(month, enrollment.paymentDay);
  return createEnrollmentItem(child, enrollment, month, dueOn);
}

/** Lists the month's amounts by due date. An invoice replaces its academy's enrollments. */
export function listDueItems(children: Child[], billing: LinkedBilling, month: string): DueItem[] {
  const monthInvoices = billing.invoices.filter((invoice) => invoice.month === month);
  const getSortKey = ({ dueOn }: DueItem) => dueOn ?? `${month}-99`;
  return children
    .flatMap((child) => [
      ...monthInvoices
        .filter(({ childId }) => childId === child.id)
        .map((invoice) => createInvoiceItem(child, invoice)),
      ...child.enrollments
        .filter((enrollment) => !monthInvoices.some((invoice) => isSameLink(invoice, enrollment)))
        .flatMap((enrollment) => findEnrollmentItem(child, enrollment, billing, month) ?? []),
    ])
    .filter(({ amountKRW }) => amountKRW !== 0)
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
}

export function isPaid({ balanceKRW }: DueItem): boolean {
  return balanceKRW === 0;
}

/** Whether a guardian has marked any enrollment as paid for `month` or the month before. */
function usesPaidMarks(children: Child[], month: string): boolean {
  const recentMonths = [shiftMonth(month, -1), month];
  return children
    .flatMap(({ enrollments }) => enrollments.filter(({ isAutoPaid }) => !isAutoPaid))
    .flatMap(({ paidMonths }) => paidMonths)
    .some((paidMonth) => recentMonths.includes(paidMonth.month));
}

/**
 * The unpaid invoices of the months before `today`, oldest first, and last month's unmarked amounts
 * if the family uses the marks. One marked today stays listed, so that its row does not move.
 */
export function listArrears(children: Child[], billing: LinkedBilling, today: string): DueItem[] {
  const lastMonth = shiftMonth(today.slice(0, 7), -1);
  const usesMarks = usesPaidMarks(children, lastMonth);
  const earlierMonths = billing.invoices
    .map(({ month }) => month)
    .filter((month) => month < lastMonth);

  function isLate(item: DueItem): boolean {
    if (item.source === "invoice") return !isPaid(item);
    if (!usesMarks || item.month !== lastMonth) return false;
    return !isPaid(item) || item.paidMonth?.paidOn === today;
  }

  return [...new Set([...earlierMonths, lastMonth])]
    .sort()
    .flatMap((month) => listDueItems(children, billing, month))
    .filter(isLate);
}

/** Next month's amounts that are due within DUE_SOON_DAYS of `today`. */
export function listEarlyItems(
  children: Child[],
  billing: LinkedBilling,
  today: string,
): DueItem[] {
  return listDueItems(children, billing, shiftMonth(today.slice(0, 7), 1)).filter(
    ({ dueOn }) => dueOn !== null && countDaysUntil(dueOn, today) <= DUE_SOON_DAYS,
  );
}

/** Sums the known amounts. */
export function sumDueItems(items: DueItem[]) {
  return {
    totalKRW: sumBy(items, ({ amountKRW }) => amountKRW ?? 0),
    balanceKRW: sumBy(items, ({ balanceKRW }) => balanceKRW ?? 0),
    unknownCount: items.filter(({ balanceKRW }) => balanceKRW === null).length,
  };
}

/** Lists the month's invoices that differ from the monthly fees recorded for their academy. */
export function listFeeDifferences(
  enrollments: Enrollment[],
  invoices: Invoice[],
  month: string,
): FeeDifference[] {
  return invoices.flatMap((invoice) => {
    if (invoice.hasOneTimeItems) return [];
    const billedEnrollments = enrollments.filter(
      (enrollment) => isSameLink(enrollment, invoice) && isActiveInMonth(enrollment, month),
    );
    const [enrollment] = billedEnrollments;
    const invoicedKRW = invoice.amountKRW;
    const recordedKRW = calculateRecurringTotal(billedEnrollments, month);
    if (invoice.month !== month || !enrollment || !invoicedKRW || invoicedKRW === recordedKRW) {
      return [];
    }
    const items = getMonthlyItems(enrollment, month);
    const firstFee = items.find(({ isDiscount }) => !isDiscount);
    const suggestedItems = items.map((item) =>
      item === firstFee
        ? { ...item, amountKRW: Math.max(0, item.amountKRW + invoicedKRW - recordedKRW) }
        : item,
    );
    return [{ invoice, invoicedKRW, recordedKRW, enrollment, suggestedItems }];
  });
}

/** Lists the enrollments with a fee in a `month` for which their academy has the student as inactive. */
export function listUnbilledEnrollments(
  enrollments: Enrollment[],
  { uninvoicedMonths }: LinkedBilling,
  month: string,
): Enrollment[] {
  const inactiveLinks = uninvoicedMonths.filter(
    (candidate) => candidate.month === month && candidate.dueOn === null,
  );
  return enrollments.filter(
    (enrollment) =>
      inactiveLinks.some((link) => isSameLink(link, enrollment)) &&
      calculateRecurringTotal([enrollment], month) > 0,
  );
}
