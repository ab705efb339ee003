import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const createOwner = (fields = {}) =>
  createAcademyOwner(api, { courses: [{ monthlyFeeKRW: 300_000 }], ...fields });

async function createCompetitors(fees, fields = {}, courseFields = {}) {
  for (const monthlyFeeKRW of fees) {
    await createAcademy(api, { courses: [{ monthlyFeeKRW, ...courseFields }], ...fields });
  }
}

async function getReport({ director, academy }, query = {}) {
  const path = `/academies/${academy.id}/price-position`;
  return (await api.as(director).get(path).query(query).expect(200)).body;
}

it("ranks the academy in its dong", async () => {
  await createCompetitors([200_000, 300_000, 400_000, 500_000]);
  await createCompetitors([900_000], { dong: "역삼동" });

  const { position } = await getReport(await createOwner());

  expect(position.neighborhood).toEqual({
    level: "dong",
    areaName: "대치동",
    averageKRW: 340_000,
    sampleSize: 5,
    percentile: 40,
    lowerCount: 1,
    higherCount: 2,
    histogram: {
      startKRW: 180_000,
      binWidthKRW: 30_000,
      counts: [1, 0, 0, 0, 2, 0, 0, 1, 0, 0, 1],
      ownBinIndex: 4,
    },
  });
});

it("ranks in the district when the dong has 2 prices", async () => {
  await createCompetitors([200_000]);
  await createCompetitors([100_000], { dong: "역삼동" });

  const { position } = await getReport(await createOwner());

  expect(position.neighborhood).toMatchObject({ level: "sigungu", sampleSize: 3, percentile: 83 });
});

it("returns no figures for an area with 2 prices", async () => {
  await createCompetitors([200_000]);

  const { position } = await getReport(await createOwner());

  expect(position).toMatchObject({ monthlyTotalKRW: 300_000, neighborhood: null, city: null });
});

it("weights a metropolitan city's average by academy, not by district", async () => {
  await createCompetitors([100_000, 100_000, 100_000], { sigungu: "노원구", dong: "중계동" });

  const { position } = await getReport(await createOwner());

  expect(position.city).toEqual({ areaName: "서울특별시", averageKRW: 150_000, sampleSize: 4 });
});

it("uses the 시 as the city inside a province", async () => {
  await createCompetitors([100_000, 200_000], { sido: "경기도", sigungu: "성남시 수정구" });
  await createCompetitors([900_000], { sido: "경기도", sigungu: "파주시" });

  const { position } = await getReport(
    await createOwner({ sido: "경기도", sigungu: "성남시 분당구" }),
  );

  expect(position.city).toEqual({ areaName: "성남시", averageKRW: 200_000, sampleSize: 3 });
});

it.each([{ status: "closed" }, { subjects: ["english"] }])(
  "excludes an academy with %o",
  async (fields) => {
    await createCompetitors([200_000, 400_000]);
    await createCompetitors([900_000], fields);

    const { position } = await getReport(await createOwner());

    expect(position).toMatchObject({ neighborhood: { higherCount: 1 }, city: { sampleSize: 3 } });
  },
);

it("compares within the selected grade band", async () => {
  await createCompetitors([400_000, 600_000], {}, { gradeBands: ["high"] });
  await createCompetitors([100_000]);
  const owner = await createOwner({
    courses: [{ monthlyFeeKRW: 300_000 }, { gradeBands: ["high"], monthlyFeeKRW: 800_000 }],
  });

  const { position } = await getReport(owner, { subject: "math", grade: "high" });

  expect(position).toMatchObject({
    monthlyTotalKRW: 800_000,
    neighborhood: { averageKRW: 600_000, lowerCount: 2 },
  });
});

it.each([
  [{}, { subject: "math", gradeBand: null }],
  [{ subject: "english" }, { subject: "english", gradeBand: null }],
  [
    { subject: "english", grade: "adult" },
    { subject: "english", gradeBand: null },
  ],
  [
    { subject: "art", grade: "middle" },
    { subject: "math", gradeBand: "middle" },
  ],
])("for the query %o, returns the group %o", async (query, expectedGroup) => {
  const owner = await createOwner({
    subjects: ["math", "english"],
    courses: [{ subjects: ["english"] }, { subjects: ["math"] }],
  });

  expect((await getReport(owner, query)).position).toMatchObject(expectedGroup);
});

it("offers only the overall group when no course states a subject or a grade band", async () => {
  const owner = await createOwner({ subjects: [], courses: [{ gradeBands: [] }] });

  expect((await getReport(owner)).groups).toEqual([{ subject: null, gradeBand: null }]);
});

it("returns no position without a regular course", async () => {
  const owner = await createOwner({ courses: [{ isRegular: false }] });

  expect(await getReport(owner)).toEqual({ groups: [], position: null, favoriteCount: 0 });
});

it("counts the favorite holders", async () => {
  const owner = await createOwner();
  await api.as(await createUser(api)).put(`/me/favorites/${owner.academy.id}`);

  expect((await getReport(owner)).favoriteCount).toBe(1);
});
