import type { ChildGrade, Subject } from "../../../domain/enums.ts";
import { getGradeOnDate } from "../../../domain/schoolGrade.ts";
import { calculateMonthlyFee } from "../enrollments/rules.ts";
import type { StoredEnrollment } from "../enrollments/schemas.ts";

const ARTS_AND_SPORTS: Subject[] = ["music", "art", "sports"];
const ARTS_AND_SPORTS_GRADES: ChildGrade[] = ["elementary1", "elementary2"];
const ARTS_AND_SPORTS_START_MONTH = "2026-01";

/** This year, and the five for which a tax return can still be corrected. */
const YEAR_COUNT = 6;

interface StoredGrade {
  grade: ChildGrade;
  schoolYear: number;
}

/** Whether a monthly course's fee counts for the education tax credit of 소득세법 제59조의4. */
export function isCreditable(subject: Subject, { grade, schoolYear }: StoredGrade, month: string) {
  if (getGradeOnDate(grade, schoolYear, month).grade === "preschool") return true;
  const gradeAtYearEnd = getGradeOnDate(grade, schoolYear, `${month.slice(0, 4)}-12`).grade;
  return (
    month >= ARTS_AND_SPORTS_START_MONTH &&
    ARTS_AND_SPORTS.includes(subject) &&
    ARTS_AND_SPORTS_GRADES.includes(gradeAtYearEnd)
  );
}

/** Lists the years that have a creditable monthly fee up to `currentMonth`, latest first. */
export function listTaxCertificateYears(
  enrollment: StoredEnrollment,
  storedGrade: StoredGrade,
  currentMonth: string,
): number[] {
  const currentYear = Number(currentMonth.slice(0, 4));
  const startYear = Number(enrollment.startMonth.slice(0, 4));
  const hasCreditableFee = (month: string) =>
    month <= currentMonth &&
    calculateMonthlyFee(enrollment, month) > 0 &&
    isCreditable(enrollment.subject, storedGrade, month);
  return Array.from({ length: YEAR_COUNT }, (_, index) => currentYear - index).filter(
    (year) => year >= startYear && listYearMonths(year).some(hasCreditableFee),
  );
}

function listYearMonths(year: number): string[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`);
}
