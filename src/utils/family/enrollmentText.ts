import { t } from "i18next";
import type { Enrollment } from "../../types/household";
import { formatDate } from "../dates";
import { formatMoney } from "../money";

export function formatEnrollmentPeriod({ startMonth, endMonth }: Enrollment): string {
  const start = formatDate(startMonth, "yearMonth");
  if (endMonth === null) return t("family.enrollment.fromMonth", { month: start });
  return endMonth === startMonth ? start : `${start} – ${formatDate(endMonth, "yearMonth")}`;
}

/** Names the average's area and sample size, and says when it is the district's. */
export function formatEnrollmentAverage({ average }: Enrollment): string {
  if (!average) return t("family.average.none");
  return t(`family.average.${average.level}`, {
    area: average.areaName,
    amount: formatMoney(average.averageKRW),
    sampleSize: average.sampleSize,
  });
}
