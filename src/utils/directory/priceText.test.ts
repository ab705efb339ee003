import { buildCourse } from "../../../test/factories/academies";
import { formatCourseRate, formatPriceComparison, formatUsualRange } from "./priceText";

it.each([
  { basis: "hourly", differencePercent: -13, expected: "13% less an hour" },
  { basis: "hourly", differencePercent: 4, expected: "Average hourly rate" },
  { basis: "hourly", differencePercent: 130, expected: "≈2.3× the hourly avg" },
  { basis: "monthly", differencePercent: 18, expected: "18% above avg" },
  { basis: "monthly", differencePercent: null, expected: "Check the hours" },
])("formats a $basis difference of $differencePercent", ({ expected, ...comparison }) => {
  expect(formatPriceComparison(comparison, "math")).toBe(expected);
});

it.each([
  { monthlyMinutes: 960, expected: "₩15,000" },
  { monthlyMinutes: 1260, expected: "≈₩11,429" },
  { monthlyMinutes: null, expected: null },
])("formats the rate of 240,000 for $monthlyMinutes minutes", ({ monthlyMinutes, expected }) => {
  expect(formatCourseRate(buildCourse({ monthlyFeeKRW: 240_000, monthlyMinutes }))).toBe(expected);
});

describe("formatUsualRange", () => {
  const range = {
    level: "dong",
    academyType: "tutoring",
    usualLowKRW: 190_000,
    usualHighKRW: 280_000,
  };

  it("omits the academy's own type", () => {
    expect(formatUsualRange(range, "tutoring")).toBe("Local: usually ≈₩190K–280K");
  });

  it("names another type that the prices are calculated from", () => {
    expect(formatUsualRange(range, "academy")).toMatch(/tutoring/i);
  });
});
