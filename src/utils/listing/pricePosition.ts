import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { GRADE_BANDS, SUBJECTS } from "../../constants/domain";
import { formatSido } from "../directory/regions";
import { formatMoney, formatNumber } from "../money";

type PriceGroup = Schemas["PriceGroup"];
type Histogram = Schemas["PriceHistogram"];

export function listPricedSubjects(groups: PriceGroup[]): Schemas["Subject"][] {
  return SUBJECTS.filter((subject) => groups.some((group) => group.subject === subject));
}

export function listPricedGradeBands(
  groups: PriceGroup[],
  subject: PriceGroup["subject"],
): Schemas["GradeBand"][] {
  return GRADE_BANDS.filter((gradeBand) =>
    groups.some((group) => group.subject === subject && group.gradeBand === gradeBand),
  );
}

/** Compares the academy with the larger of the groups priced above and below it. */
export function formatRank({
  areaName,
  sampleSize,
  lowerCount,
  higherCount,
}: Schemas["NeighborhoodPrices"]): string {
  const sample = { area: formatSido(areaName), sampleSize: formatNumber(sampleSize) };
  if (lowerCount === higherCount) return t("pricePosition.rank.middle", sample);
  return higherCount > lowerCount
    ? t("pricePosition.rank.lower", { ...sample, academyCount: formatNumber(higherCount) })
    : t("pricePosition.rank.higher", { ...sample, academyCount: formatNumber(lowerCount) });
}

/** The first and last bins are open-ended. */
export function formatBinRange(
  { startKRW, binWidthKRW, counts }: Histogram,
  binIndex: number,
  formatAmount = formatMoney,
): string {
  const min = formatAmount(startKRW + binIndex * binWidthKRW);
  const max = formatAmount(startKRW + (binIndex + 1) * binWidthKRW);
  if (binIndex === 0) return t("pricePosition.chart.firstBin", { max });
  if (binIndex === counts.length - 1) return t("pricePosition.chart.lastBin", { min });
  return t("pricePosition.chart.bin", { min, max });
}

/** The chart's text alternative. */
export function describeHistogram(histogram: Histogram): string {
  const descriptions = histogram.counts.flatMap((count, binIndex) => {
    const values = { range: formatBinRange(histogram, binIndex), count };
    if (binIndex === histogram.ownBinIndex) return t("pricePosition.chart.ownBinCount", values);
    return count > 0 ? t("pricePosition.chart.binCount", values) : [];
  });
  return [t("pricePosition.chart.title"), ...descriptions].join(". ");
}
