import { t } from "i18next";
import type { PriceSelection } from "../../api/academies";
import type { Schemas } from "../../api/types";
import { formatCompactMoney, formatMoney, formatSignedPercent } from "../money";
import { classifyDifference, MINUTES_PER_HOUR } from "./courses";
import { formatSido } from "./regions";

/** From this difference on, a multiple reads better than a percentage. */
const MIN_MULTIPLE_PERCENT = 100;

export function formatApproximateMoney(amountKRW: number): string {
  return t("compare.approximateAmount", { amount: formatMoney(amountKRW) });
}

/** Returns "20,000원", "약 11,429원" for a rate that is rounded, or null without hours. */
export function formatCourseRate({
  monthlyFeeKRW,
  monthlyMinutes,
  areMinutesEstimated,
}: Schemas["Course"]): string | null {
  if (monthlyMinutes === null) return null;
  const rateKRW = (monthlyFeeKRW * MINUTES_PER_HOUR) / monthlyMinutes;
  const isExact = Number.isInteger(rateKRW) && !areMinutesEstimated;
  return isExact ? formatMoney(rateKRW) : formatApproximateMoney(rateKRW);
}

/** `subject` is null when the average covers every subject. */
export function formatPriceComparison(
  { basis, differencePercent }: Schemas["PriceComparison"],
  subject: Schemas["Subject"] | null,
): string {
  if (differencePercent === null) return t("search.average.checkHours");
  const position = classifyDifference(differencePercent);
  const differenceRatio = differencePercent / 100;
  // Fees differ widely by subject, so a difference from the average of all of them is labeled.
  if (subject === null && position !== "similar") {
    const difference = formatSignedPercent(differenceRatio);
    return t(`search.average.${basis}.allSubjects`, { difference });
  }
  if (differencePercent >= MIN_MULTIPLE_PERCENT) {
    const ratio = Number((1 + differenceRatio).toFixed(1));
    return t(`search.average.${basis}.multiple`, { ratio });
  }
  return t(`search.average.${basis}.${position}`, { percent: Math.abs(differencePercent) });
}

export function formatRangeAmounts({ usualLowKRW, usualHighKRW }: Schemas["UsualRange"]): string {
  const low = formatCompactMoney(usualLowKRW);
  const high = formatCompactMoney(usualHighKRW);
  return t(low === high ? "search.usualRange.amount" : "search.usualRange.amounts", { low, high });
}

/** Names the type that the prices come from when it is not `academyType`. */
export function formatUsualRange(
  range: Schemas["UsualRange"],
  academyType: Schemas["AcademyCard"]["type"],
): string {
  const isSameType = range.academyType === academyType;
  return t(isSameType ? "search.usualRange.sameType" : "search.usualRange.otherType", {
    area: range.level === "dong" ? t("search.usualRange.neighborhood") : formatSido(range.areaName),
    type: t(`domain.academyType.${range.academyType}`),
    amounts: formatRangeAmounts(range),
  });
}

/** Returns "중등 수학", or "" when neither a subject nor a grade band is selected. */
export function formatSelection({ subject = [], grade }: PriceSelection): string {
  const subjectNames = subject.map((value) => t(`domain.subject.${value}`)).join(", ");
  return [grade && t(`domain.gradeBand.${grade}`), subjectNames].filter(Boolean).join(" ");
}
