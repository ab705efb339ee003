import type { Histogram } from "./schemas.ts";

const BIN_COUNT = 11;
const BIN_WIDTH_STEP_KRW = 10_000;
/** The share at each end that does not widen the range, so that outliers cannot flatten it. */
const OUTLIER_RATIO = 0.05;

export function calculateRank(prices: number[], ownPriceKRW: number) {
  const lowerCount = prices.filter((price) => price < ownPriceKRW).length;
  const higherCount = prices.filter((price) => price > ownPriceKRW).length;
  const tieCount = prices.length - lowerCount - higherCount;
  const percentile = Math.round((100 * (lowerCount + tieCount / 2)) / prices.length);
  return { percentile, lowerCount, higherCount };
}

/** Returns bins of a round width that are centered on the range. */
function chooseBins(minKRW: number, maxKRW: number) {
  // Aligning the first bin to a multiple of the width can take one more bin.
  const stepCount = Math.ceil((maxKRW - minKRW) / (BIN_COUNT - 1) / BIN_WIDTH_STEP_KRW);
  const binWidthKRW = Math.max(1, stepCount) * BIN_WIDTH_STEP_KRW;
  const firstIndex = Math.floor(minKRW / binWidthKRW);
  const usedCount = Math.floor(maxKRW / binWidthKRW) - firstIndex + 1;
  const paddingCount = Math.floor((BIN_COUNT - usedCount) / 2);
  return { startKRW: Math.max(0, firstIndex - paddingCount) * binWidthKRW, binWidthKRW };
}

/** The range of the bins always contains `averageKRW`. */
export function createHistogram(
  sortedPrices: number[],
  { ownPriceKRW, averageKRW }: { ownPriceKRW: number; averageKRW: number },
): Histogram {
  const outlierCount = Math.floor(sortedPrices.length * OUTLIER_RATIO);
  const { startKRW, binWidthKRW } = chooseBins(
    Math.min(averageKRW, sortedPrices.at(outlierCount) ?? averageKRW),
    Math.max(averageKRW, sortedPrices.at(-1 - outlierCount) ?? averageKRW),
  );
  const getBinIndex = (price: number) =>
    Math.min(BIN_COUNT - 1, Math.max(0, Math.floor((price - startKRW) / binWidthKRW)));

  const binIndexes = sortedPrices.map(getBinIndex);
  const counts = Array.from(
    { length: BIN_COUNT },
    (_, binIndex) => binIndexes.filter((index) => index === binIndex).length,
  );
  return { startKRW, binWidthKRW, counts, ownBinIndex: getBinIndex(ownPriceKRW) };
}
