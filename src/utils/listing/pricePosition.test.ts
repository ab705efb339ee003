import { describeHistogram, formatRank, listPricedGradeBands } from "./pricePosition";

describe("formatRank", () => {
  it.each([
    [2, 7, "Lower than 7 of the 10 academies in 대치동"],
    [6, 1, "Higher than 6 of the 10 academies in 대치동"],
    [0, 0, "In the middle of the 10 academies in 대치동"],
  ])("describes lowerCount %d and higherCount %d", (lowerCount, higherCount, expected) => {
    expect(formatRank({ areaName: "대치동", sampleSize: 10, lowerCount, higherCount })).toBe(
      expected,
    );
  });
});

describe("describeHistogram", () => {
  it("lists each non-empty bin", () => {
    const histogram = {
      startKRW: 100_000,
      binWidthKRW: 50_000,
      counts: [1, 0, 4, 2],
      ownBinIndex: 2,
    };

    expect(describeHistogram(histogram).split(". ")).toEqual([
      "Academies by price",
      "Under ₩150,000: 1",
      "₩200,000 to under ₩250,000: 4, your range",
      "₩250,000+: 2",
    ]);
  });
});

describe("listPricedGradeBands", () => {
  it("lists the bands of the subject in school order", () => {
    const groups = [
      { subject: "math", gradeBand: "high" },
      { subject: "math", gradeBand: "middle" },
      { subject: "english", gradeBand: "elementary" },
    ];

    expect(listPricedGradeBands(groups, "math")).toEqual(["middle", "high"]);
  });
});
