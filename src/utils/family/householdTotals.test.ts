import {
  buildAverage,
  buildEnrollment,
  buildFeeItem,
  buildOneTimeCost,
} from "../../../test/factories/household";
import {
  calculateHouseholdTotal,
  calculateTotalChange,
  compareWithNeighborhood,
  getTrendMonths,
} from "./householdTotals";

const MONTH = "2027-01";

/** The totals from 2026-08 to 2027-01 of an enrollment that costs 100 a month by default. */
function calculateTrend(overrides) {
  const enrollment = buildEnrollment({ items: [buildFeeItem(100)], ...overrides });
  return getTrendMonths(MONTH).map((month) => calculateHouseholdTotal([enrollment], month));
}

describe("calculateHouseholdTotal", () => {
  it("counts startMonth and endMonth", () => {
    expect(calculateTrend({ startMonth: "2026-09", endMonth: "2026-11" })).toEqual([
      0, 100, 100, 100, 0, 0,
    ]);
  });

  it("applies each fee change from its month until the next one", () => {
    const feeChanges = [
      { month: "2026-10", items: [buildFeeItem(200)] },
      { month: "2027-01", items: [buildFeeItem(300)] },
    ];

    expect(calculateTrend({ feeChanges })).toEqual([100, 100, 200, 200, 200, 300]);
  });

  it("ignores a fee change after endMonth", () => {
    const feeChanges = [{ month: "2026-10", items: [buildFeeItem(200)] }];

    expect(calculateTrend({ endMonth: "2026-08", feeChanges })).toEqual([100, 0, 0, 0, 0, 0]);
  });

  it("charges a one-time cost in its month only", () => {
    const oneTimeCosts = [buildOneTimeCost("2026-11", 50)];

    expect(calculateTrend({ oneTimeCosts })).toEqual([100, 100, 100, 150, 100, 100]);
  });

  it("subtracts a discount", () => {
    const items = [buildFeeItem(100), buildFeeItem(30, { isDiscount: true })];

    expect(calculateHouseholdTotal([buildEnrollment({ items })], MONTH)).toBe(70);
  });
});

describe("calculateTotalChange", () => {
  it.each([
    [
      "a rise",
      { feeChanges: [{ month: MONTH, items: [buildFeeItem(300_000)] }] },
      { kind: "changed", amountKRW: 50_000, ratio: 0.2 },
    ],
    ["a fall to 0", { endMonth: "2026-12" }, { kind: "changed", amountKRW: -250_000, ratio: -1 }],
    ["new when only last month is 0", { startMonth: MONTH }, { kind: "new" }],
    ["unchanged when both months are 0", { startMonth: "2027-02" }, { kind: "unchanged" }],
  ])("reports %s", (_description, overrides, expectedChange) => {
    expect(calculateTotalChange([buildEnrollment(overrides)], MONTH)).toEqual(expectedChange);
  });
});

describe("compareWithNeighborhood", () => {
  const average = buildAverage(300_000);

  it("sums the averages of the active enrollments", () => {
    const enrollments = [
      buildEnrollment({ average }),
      buildEnrollment({ average: buildAverage(120_000) }),
      buildEnrollment({ average, endMonth: "2026-12" }),
    ];

    expect(compareWithNeighborhood(enrollments, MONTH).averageKRW).toBe(420_000);
  });

  it("excludes the fees of an enrollment without an average", () => {
    const enrollments = [buildEnrollment({ average }), buildEnrollment()];

    expect(compareWithNeighborhood(enrollments, MONTH).comparedKRW).toBe(250_000);
  });

  it("excludes one-time items", () => {
    const oneTimeCosts = [buildOneTimeCost(MONTH, 50_000)];
    const enrollment = buildEnrollment({ average, oneTimeCosts });

    expect(compareWithNeighborhood([enrollment], MONTH).comparedKRW).toBe(250_000);
  });
});
