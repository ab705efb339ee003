import type { Enrollment, Household } from "../../types/household";
import { groupItems, sumBy } from "../collections";
import { shiftMonth } from "../dates";
import { getMonthlyItems, getOneTimeCosts, isActiveInMonth, sumFeeItems } from "./fees";

const TREND_MONTH_COUNT = 6;

type TotalChange =
  { kind: "new" } | { kind: "unchanged" } | { kind: "changed"; amountKRW: number; ratio: number };

export interface NeighborhoodComparison {
  /** The active enrollments that have an average. Both amounts cover only these. */
  comparedEnrollments: Enrollment[];
  excludedEnrollments: Enrollment[];
  averageKRW: number;
  /** Without one-time items, which no average includes. */
  comparedKRW: number;
}

interface AcademyGroup extends Pick<Enrollment, "label" | "subject"> {
  key: string;
  enrollments: Enrollment[];
}

export function getAllEnrollments(household: Household): Enrollment[] {
  return household.children.flatMap((child) => child.enrollments);
}

/** A free-text academy is identified by its name, whatever its spacing or case. */
export function getAcademyKey({ academyId, label }: Pick<Enrollment, "academyId" | "label">) {
  return academyId ?? label.replace(/\s/g, "").toLowerCase();
}

/** Each group takes the label and subject of its first enrollment. */
export function groupByAcademy(enrollments: Enrollment[]): AcademyGroup[] {
  return [...groupItems(enrollments, getAcademyKey)].map(([key, group]) => {
    const [{ label, subject }] = group;
    return { key, label, subject, enrollments: group };
  });
}

/** Returns the six months that end with `lastMonth`, oldest first. */
export function getTrendMonths(lastMonth: string): string[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
}

export function calculateHouseholdTotal(enrollments: Enrollment[], month: string): number {
  const costs = enrollments.flatMap((enrollment) => getOneTimeCosts(enrollment, month));
  return calculateRecurringTotal(enrollments, month) + sumFeeItems(costs);
}

/** Leaves out one-time items. */
export function calculateRecurringTotal(enrollments: Enrollment[], month: string): number {
  return sumFeeItems(enrollments.flatMap((enrollment) => getMonthlyItems(enrollment, month)));
}

/** Compares `month` with the month before it. */
export function calculateTotalChange(enrollments: Enrollment[], month: string): TotalChange {
  const previousKRW = calculateHouseholdTotal(enrollments, shiftMonth(month, -1));
  const amountKRW = calculateHouseholdTotal(enrollments, month) - previousKRW;
  if (amountKRW === 0) return { kind: "unchanged" };
  if (previousKRW === 0) return { kind: "new" };
  return { kind: "changed", amountKRW, ratio: amountKRW / previousKRW };
}

export function compareWithNeighborhood(
  enrollments: Enrollment[],
  month: string,
): NeighborhoodComparison {
  const activeEnrollments = enrollments.filter((enrollment) => isActiveInMonth(enrollment, month));
  const comparedEnrollments = activeEnrollments.filter(({ average }) => average !== null);
  return {
    comparedEnrollments,
    excludedEnrollments: activeEnrollments.filter(({ average }) => average === null),
    averageKRW: sumBy(comparedEnrollments, ({ average }) => average?.averageKRW ?? 0),
    comparedKRW: calculateRecurringTotal(comparedEnrollments, month),
  };
}
