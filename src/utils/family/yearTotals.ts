import type { Enrollment } from "../../types/household";
import { sumBy } from "../collections";
import { shiftMonth } from "../dates";
import { calculateHouseholdTotal, groupByAcademy } from "./householdTotals";

const MONTHS_PER_YEAR = 12;

/** Lists the months of `year` up to `currentMonth`. */
export function listYearMonths(year: number, currentMonth: string): string[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    shiftMonth(`${year}-01`, index),
  ).filter((month) => month <= currentMonth);
}

export function sumMonths(enrollments: Enrollment[], months: string[]): number {
  return sumBy(months, (month) => calculateHouseholdTotal(enrollments, month));
}

/** January and February are the time of the year-end tax settlement, which concerns last year. */
export function getSummaryYear(enrollments: Enrollment[], currentMonth: string): number {
  const year = Number(shiftMonth(currentMonth, -2).slice(0, 4));
  const hasSpending = sumMonths(enrollments, listYearMonths(year, currentMonth)) > 0;
  return hasSpending ? year : Number(currentMonth.slice(0, 4));
}

/** Lists one child's academies that cost anything in `year`, most expensive first. */
export function listAcademyTotals(enrollments: Enrollment[], year: number, currentMonth: string) {
  const months = listYearMonths(year, currentMonth);
  return groupByAcademy(enrollments)
    .map((academy) => ({
      ...academy,
      totalKRW: sumMonths(academy.enrollments, months),
      needsCertificate: academy.enrollments.some(({ taxCertificateYears }) =>
        taxCertificateYears.includes(year),
      ),
    }))
    .filter(({ totalKRW }) => totalKRW > 0)
    .sort((a, b) => b.totalKRW - a.totalKRW);
}
