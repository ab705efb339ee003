import { t } from "i18next";
import type { Enrollment } from "../../types/household";
import { formatDate } from "../dates";
import { joinParts } from "../joinParts";
import { formatMoney } from "../money";
import { getAcademyKey } from "./householdTotals";

/** Adds the subject when `enrollments` hold another subject of the same child and academy. */
export function formatEnrollmentLabel(enrollment: Enrollment, enrollments: Enrollment[]): string {
  const { childId, label, subject } = enrollment;
  const hasOtherSubject = enrollments.some(
    (other) =>
      other.childId === childId &&
      other.subject !== subject &&
      getAcademyKey(other) === getAcademyKey(enrollment),
  );
  return hasOtherSubject ? joinParts([label, t(`domain.subject.${subject}`)]) : label;
}

export function formatEnrollmentPeriod({ startMonth, endMonth }: Enrollment): string {
  const start = formatDate(startMonth, "yearMonth");
  if (endMonth === null) return t("family.enrollment.fromMonth", { month: start });
  return endMonth === startMonth ? start : `${start} – ${formatDate(endMonth, "yearMonth")}`;
}

/** Names the average's area and sample size, and states when it is the district's. */
export function formatEnrollmentAverage({ average }: Enrollment): string {
  if (!average) return t("family.average.none");
  return t(`family.average.${average.level}`, {
    area: average.areaName,
    amount: formatMoney(average.averageKRW),
    sampleSize: average.sampleSize,
  });
}
