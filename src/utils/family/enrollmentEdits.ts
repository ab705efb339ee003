import type { RequestBody, RequestInput } from "../../api/types";
import type { Enrollment } from "../../types/household";
import { getOneTimeCosts, sumFeeItems } from "./fees";

export const ENROLLMENT_OPERATION_IDS = [
  "updateEnrollment",
  "saveFeeChange",
  "deleteFeeChange",
  "saveOneTimeCost",
  "deleteOneTimeCost",
  "markMonthPaid",
  "unmarkMonthPaid",
] as const;

type EnrollmentOperationId = (typeof ENROLLMENT_OPERATION_IDS)[number];
type EnrollmentEdit = {
  [Id in EnrollmentOperationId]: { operationId: Id; input: RequestInput<Id> };
}[EnrollmentOperationId];

/** Returns the enrollment that `body` creates, without the figures that only the server computes. */
export function createLocalEnrollment(
  childId: string,
  { schedule, ...body }: RequestBody<"createEnrollment">,
): Enrollment {
  return {
    childId,
    courseId: null,
    courseName: null,
    escortNote: null,
    paymentDay: null,
    isAutoPaid: false,
    schedules: schedule ? [schedule] : [],
    feeChanges: [],
    oneTimeCosts: [],
    paidMonths: [],
    average: null,
    listedFee: null,
    taxCertificateYears: [],
    ...body,
  };
}

export function applyEnrollmentEdit(enrollment: Enrollment, edit: EnrollmentEdit): Enrollment {
  const { feeChanges, oneTimeCosts, paidMonths } = enrollment;
  const { operationId, input } = edit;
  switch (operationId) {
    case "updateEnrollment":
      return applyEnrollmentChanges(enrollment, input.body);
    case "saveFeeChange":
      return applyFeeChange(enrollment, input.path.month, input.body);
    case "deleteFeeChange": {
      const keepsCosts = input.query?.oneTimeCosts !== "delete";
      return {
        ...enrollment,
        feeChanges: excludeMonth(feeChanges, input.path.month),
        oneTimeCosts: keepsCosts ? oneTimeCosts : excludeMonth(oneTimeCosts, input.path.month),
      };
    }
    case "saveOneTimeCost": {
      const otherCosts = oneTimeCosts.filter(({ id }) => id !== input.body.id);
      return { ...enrollment, oneTimeCosts: sortByMonth([...otherCosts, input.body]) };
    }
    case "deleteOneTimeCost":
      return {
        ...enrollment,
        oneTimeCosts: oneTimeCosts.filter(({ id }) => id !== input.path.costId),
      };
    case "markMonthPaid": {
      const { month } = input.path;
      const oneTimeKRW = sumFeeItems(getOneTimeCosts(enrollment, month));
      const paidMonth = { month, paidOn: input.body.paidOn, payerName: null, oneTimeKRW };
      return { ...enrollment, paidMonths: [...excludeMonth(paidMonths, month), paidMonth] };
    }
    case "unmarkMonthPaid":
      return { ...enrollment, paidMonths: excludeMonth(paidMonths, input.path.month) };
  }
}

/** Only the server computes the average or listed fee of another academy, subject or course. */
export function applyEnrollmentChanges(
  enrollment: Enrollment,
  { schedule, ...changes }: RequestBody<"updateEnrollment">,
): Enrollment {
  const edited = { ...enrollment, ...changes };
  const { startMonth, schedules } = edited;
  const hasSameAverage =
    edited.academyId === enrollment.academyId && edited.subject === enrollment.subject;
  return {
    ...edited,
    average: hasSameAverage ? enrollment.average : null,
    listedFee: edited.courseId === enrollment.courseId ? enrollment.listedFee : null,
    oneTimeCosts: edited.oneTimeCosts.map((cost) =>
      cost.month < startMonth ? { ...cost, month: startMonth } : cost,
    ),
    schedules: schedule
      ? [...schedules.filter(({ fromDate }) => fromDate < schedule.fromDate), schedule]
      : schedules,
  };
}

function applyFeeChange(
  enrollment: Enrollment,
  month: string,
  { items, previousMonth = month, oneTimeCosts: monthCosts }: RequestBody<"saveFeeChange">,
): Enrollment {
  const feeChanges = excludeMonth(excludeMonth(enrollment.feeChanges, previousMonth), month);
  const oneTimeCosts = monthCosts
    ? sortByMonth([...excludeMonth(enrollment.oneTimeCosts, month), ...monthCosts])
    : enrollment.oneTimeCosts;
  if (month === enrollment.startMonth) return { ...enrollment, oneTimeCosts, feeChanges, items };
  return {
    ...enrollment,
    oneTimeCosts,
    feeChanges: sortByMonth([...feeChanges, { month, items }]),
  };
}

function excludeMonth<Item extends { month: string }>(items: Item[], month: string): Item[] {
  return items.filter((item) => item.month !== month);
}

function sortByMonth<Item extends { month: string }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.month.localeCompare(b.month));
}
