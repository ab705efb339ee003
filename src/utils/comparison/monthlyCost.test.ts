import fc from "fast-check";
import { buildCourse } from "../../../test/factories/academies";
import { MAX_AMOUNT_KRW } from "../money";
import { calculateMonthlyCost } from "./monthlyCost";

const NO_ASSUMPTIONS = { hours: null, coveredHours: null, quotedFeeKRW: null, addedExtras: [] };
const TEXTBOOK = { label: "교재비", amountKRW: 50_000 };

const feeArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_KRW });
const minutesArbitrary = fc.integer({ min: 1, max: 44_640 });

fc.configureGlobal({ seed: 1, numRuns: 1000 });

describe("calculateMonthlyCost", () => {
  it("totals 370,000 for 20,000 an hour, 16 hours and a 50,000 book fee", () => {
    const course = buildCourse({
      monthlyFeeKRW: 320_000,
      monthlyMinutes: 960,
      extras: [TEXTBOOK],
    });

    expect(calculateMonthlyCost(course, NO_ASSUMPTIONS)).toMatchObject({
      hourlyRateKRW: 20_000,
      hours: 16,
      totalKRW: 370_000,
      isPartial: false,
    });
  });

  it("reproduces any registered fee when the hours are unedited", () => {
    fc.assert(
      fc.property(feeArbitrary, minutesArbitrary, (monthlyFeeKRW, monthlyMinutes) => {
        const course = buildCourse({ monthlyFeeKRW, monthlyMinutes });

        expect(calculateMonthlyCost(course, NO_ASSUMPTIONS).totalKRW).toBe(monthlyFeeKRW);
      }),
    );
  });

  it("multiplies edited hours by the exact rate, not the displayed one", () => {
    const course = buildCourse({ monthlyFeeKRW: 100_000, monthlyMinutes: 180 });

    expect(calculateMonthlyCost(course, { ...NO_ASSUMPTIONS, hours: 7.5 })).toMatchObject({
      hourlyRateKRW: 100_000 / 3,
      totalKRW: 250_000,
    });
  });

  it("does not scale the extras with the hours", () => {
    const course = buildCourse({
      monthlyFeeKRW: 320_000,
      monthlyMinutes: 960,
      extras: [TEXTBOOK],
    });

    expect(calculateMonthlyCost(course, { ...NO_ASSUMPTIONS, hours: 8 }).totalKRW).toBe(210_000);
  });

  it("adds the user's extras", () => {
    const course = buildCourse({ monthlyFeeKRW: 200_000 });

    expect(
      calculateMonthlyCost(course, { ...NO_ASSUMPTIONS, addedExtras: [TEXTBOOK] }).totalKRW,
    ).toBe(250_000);
  });

  it("returns a partial total of the known amounts when the course lists no hours", () => {
    const course = buildCourse({
      monthlyFeeKRW: 200_000,
      monthlyMinutes: null,
      extras: [TEXTBOOK],
    });

    expect(calculateMonthlyCost(course, NO_ASSUMPTIONS)).toMatchObject({
      hourlyRateKRW: null,
      totalKRW: 250_000,
      isPartial: true,
    });
  });

  it("derives a rate and a complete total from coveredHours", () => {
    const course = buildCourse({ monthlyFeeKRW: 200_000, monthlyMinutes: null });

    expect(calculateMonthlyCost(course, { ...NO_ASSUMPTIONS, coveredHours: 10 })).toMatchObject({
      hourlyRateKRW: 20_000,
      totalKRW: 200_000,
      isPartial: false,
    });
  });

  it("prefers listed hours to coveredHours", () => {
    const course = buildCourse({ monthlyMinutes: 960 });

    expect(calculateMonthlyCost(course, { ...NO_ASSUMPTIONS, coveredHours: 10 }).hours).toBe(16);
  });

  it("completes the total of an unpriced column from a quoted fee and its hours", () => {
    const quote = { ...NO_ASSUMPTIONS, quotedFeeKRW: 280_000, coveredHours: 14 };

    expect(calculateMonthlyCost(null, quote)).toMatchObject({
      hourlyRateKRW: 20_000,
      totalKRW: 280_000,
      isPartial: false,
    });
  });

  it("returns a partial total for a quoted fee without hours", () => {
    expect(calculateMonthlyCost(null, { ...NO_ASSUMPTIONS, quotedFeeKRW: 280_000 })).toMatchObject({
      totalKRW: 280_000,
      isPartial: true,
    });
  });

  it("prefers a quoted fee and its hours to the listed ones", () => {
    const course = buildCourse({ monthlyFeeKRW: 200_000, monthlyMinutes: 960 });
    const quote = { ...NO_ASSUMPTIONS, quotedFeeKRW: 280_000, coveredHours: 14 };

    expect(calculateMonthlyCost(course, quote)).toMatchObject({ hours: 14, feeKRW: 280_000 });
  });

  it("leaves the fee unknown without a course", () => {
    expect(calculateMonthlyCost(null, NO_ASSUMPTIONS)).toMatchObject({
      feeKRW: null,
      isPartial: true,
    });
  });
});
