import { calculateHourlyRate } from "../searchIndex/representativePrices.ts";
import type { PriceRow } from "./queries.ts";
import type { AreaStatistics, PriceComparison } from "./schemas.ts";

/** A monthly total that differs from the average by more than this factor suggests unusual hours. */
const MAX_COMPARABLE_TOTAL_FACTOR = 2;

function calculateDifferencePercent(amountKRW: number, { averageKRW }: AreaStatistics): number {
  return Math.round((100 * (amountKRW - averageKRW)) / averageKRW);
}

/** A short course is not a cheap academy, so hourly rates are compared wherever they are known. */
export function comparePrice(price: Omit<PriceRow, "subject">): PriceComparison | null {
  const { course, hourlyStatistics, monthlyStatistics } = price;
  const hourlyRateKRW = calculateHourlyRate(course);
  if (hourlyRateKRW !== null && hourlyStatistics?.averageKRW) {
    const differencePercent = calculateDifferencePercent(hourlyRateKRW, hourlyStatistics);
    return { basis: "hourly", amountKRW: hourlyRateKRW, differencePercent, area: hourlyStatistics };
  }
  if (!monthlyStatistics) return null;

  const amountKRW = course.monthlyTotalKRW;
  const factor = amountKRW / monthlyStatistics.averageKRW;
  const isComparable = Math.max(factor, 1 / factor) <= MAX_COMPARABLE_TOTAL_FACTOR;
  const differencePercent = isComparable
    ? calculateDifferencePercent(amountKRW, monthlyStatistics)
    : null;
  return { basis: "monthly", amountKRW, differencePercent, area: monthlyStatistics };
}
