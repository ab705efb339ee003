import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { getAcademy } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createNeighbors(course, overrides = {}) {
  for (let index = 0; index < 3; index++)
    await createAcademy(api, { courses: [course], ...overrides });
}

async function getComparison(course) {
  const academy = await createAcademy(api, { courses: [course] });
  return (await getAcademy(api, academy)).price.comparison;
}

describe("comparison", () => {
  it("uses the hourly rate of a short course", async () => {
    await createNeighbors({ monthlyFeeKRW: 360_000, monthlyMinutes: 1800 });

    expect(await getComparison({ monthlyFeeKRW: 78_000, monthlyMinutes: 390 })).toMatchObject({
      basis: "hourly",
      amountKRW: 12_000,
      differencePercent: 0,
      area: { averageKRW: 12_000, sampleSize: 4 },
    });
  });

  it("uses the monthly total of a course without hours", async () => {
    await createNeighbors({ monthlyFeeKRW: 320_000, monthlyMinutes: 1800 });

    expect(await getComparison({ monthlyFeeKRW: 240_000 })).toMatchObject({
      basis: "monthly",
      differencePercent: -20,
    });
  });

  it("uses the monthly total when too few neighbors have hours", async () => {
    await createNeighbors({ monthlyMinutes: null });

    expect(await getComparison({ monthlyMinutes: 960 })).toMatchObject({ basis: "monthly" });
  });

  it.each([100_000, 1_000_000])(
    "has no percentage for %i won beside totals of 300,000",
    async (monthlyFeeKRW) => {
      await createNeighbors({ monthlyFeeKRW: 300_000 });

      expect(await getComparison({ monthlyFeeKRW })).toMatchObject({ differencePercent: null });
    },
  );
});

describe("usualRange of an unpriced academy", () => {
  const getUsualRange = async () => (await getAcademy(api, await createAcademy(api))).usualRange;

  it("is the middle half of its subject's totals", async () => {
    for (const monthlyFeeKRW of [100_000, 190_000, 220_000, 280_000, 900_000]) {
      await createAcademy(api, { courses: [{ monthlyFeeKRW }] });
    }
    await createNeighbors({ monthlyFeeKRW: 50_000 }, { subjects: ["art"] });

    expect(await getUsualRange()).toMatchObject({
      subject: "math",
      usualLowKRW: 190_000,
      usualHighKRW: 280_000,
    });
  });

  it("is calculated from its own type where that is priced", async () => {
    await createNeighbors({}, { type: "tutoring" });
    await createNeighbors({}, { dong: "역삼동" });

    expect(await getUsualRange()).toMatchObject({ academyType: "academy", level: "sigungu" });
  });

  it("names the other type that it is calculated from", async () => {
    await createNeighbors({}, { type: "tutoring" });

    expect(await getUsualRange()).toMatchObject({ academyType: "tutoring" });
  });

  it("is null with fewer than 3 priced academies", async () => {
    await createAcademy(api, { courses: [{}] });

    expect(await getUsualRange()).toBeNull();
  });
});
