import { describe, expect, it } from "vitest";
import { calculateRank, createHistogram } from "./statistics.ts";

describe("calculateRank", () => {
  it("counts ties as half", () => {
    expect(calculateRank([100, 200, 200, 300, 400], 200)).toEqual({
      percentile: 40,
      lowerCount: 1,
      higherCount: 2,
    });
  });

  it("returns percentile 50 when all prices are equal", () => {
    expect(calculateRank([200, 200, 200], 200).percentile).toBe(50);
  });
});

describe("createHistogram", () => {
  it("counts a price on a boundary in the upper bin", () => {
    const prices = [200_000, 219_999, 220_000, 400_000];

    expect(createHistogram(prices, { ownPriceKRW: 220_000, averageKRW: 260_000 })).toEqual({
      startKRW: 200_000,
      binWidthKRW: 20_000,
      counts: [2, 1, 0, 0, 0, 0, 0, 0, 0, 0, 1],
      ownBinIndex: 1,
    });
  });

  it("centers equal prices", () => {
    const { counts } = createHistogram(Array(3).fill(300_000), {
      ownPriceKRW: 300_000,
      averageKRW: 300_000,
    });

    expect(counts).toEqual([0, 0, 0, 0, 0, 3, 0, 0, 0, 0, 0]);
  });

  it("counts outliers in the end bins", () => {
    const prices = [30_000, ...Array(98).fill(300_000), 1_570_000];

    const { counts } = createHistogram(prices, { ownPriceKRW: 300_000, averageKRW: 310_000 });

    expect(counts).toEqual([1, 0, 0, 0, 98, 0, 0, 0, 0, 0, 1]);
  });

  it("widens the range to an average that an outlier raises", () => {
    const prices = [...Array(19).fill(300_000), 20_300_000];

    const { startKRW, binWidthKRW, counts } = createHistogram(prices, {
      ownPriceKRW: 300_000,
      averageKRW: 1_300_000,
    });

    expect(startKRW + binWidthKRW * counts.length).toBeGreaterThan(1_300_000);
  });

  it("does not start below zero", () => {
    const { startKRW } = createHistogram(Array(3).fill(30_000), {
      ownPriceKRW: 30_000,
      averageKRW: 30_000,
    });

    expect(startKRW).toBe(0);
  });
});
