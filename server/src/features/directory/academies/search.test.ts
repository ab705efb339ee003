import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { searchAcademies } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { searchResultSchema } from "./searchSchemas.ts";

const api = setUpTestApi();
const GANGNAM = { sido: "서울특별시", sigungu: "강남구" };

async function searchNames(query) {
  const { items, totalCount } = await searchAcademies(api, query);
  return { names: items.map((card) => card.name), totalCount };
}

it("returns exactly the fields of the response schema", async () => {
  for (let index = 0; index < 3; index++) await createAcademy(api, { courses: [{}] });

  const result = await searchAcademies(api);

  expect(searchResultSchema.parse(result)).toEqual(result);
});

it("shows the verified badge and the rating on the card", async () => {
  const { academy } = await createAcademyOwner(api);
  for (const rating of [5, 5, 4]) await createReview(api, academy.id, { rating });

  const { items } = await searchAcademies(api);

  expect(items[0]).toMatchObject({ isVerified: true, rating: 4.7, reviewCount: 3 });
});

it.each(["closed", "unpublished"])("omits an academy that is %s", async (status) => {
  await createAcademy(api, { status });

  expect(await searchNames()).toEqual({ names: [], totalCount: 0 });
});

describe("region and subject", () => {
  it("lists only the subject's academies in the district", async () => {
    await createAcademy(api, { name: "강남수학" });
    await createAcademy(api, { name: "강남영어", subjects: ["english"] });
    await createAcademy(api, { name: "서초수학", sigungu: "서초구", dong: "반포동" });

    const result = await searchNames({ ...GANGNAM, subject: "math" });

    expect(result).toEqual({ names: ["강남수학"], totalCount: 1 });
  });

  it("separates districts that share a name", async () => {
    await createAcademy(api, { name: "서울수학", sigungu: "중구" });
    await createAcademy(api, { name: "부산수학", sido: "부산광역시", sigungu: "중구" });

    const result = await searchNames({ sido: "부산광역시", sigungu: "중구" });

    expect(result).toEqual({ names: ["부산수학"], totalCount: 1 });
  });

  it("finds a dong of 세종 without a district", async () => {
    const sejong = { sido: "세종특별자치시", sigungu: "" };
    await createAcademy(api, { ...sejong, name: "새롬수학", dong: "새롬동" });
    await createAcademy(api, { ...sejong, name: "아름수학", dong: "아름동" });

    const result = await searchNames({ sido: sejong.sido, dong: "새롬동" });

    expect(result).toEqual({ names: ["새롬수학"], totalCount: 1 });
  });

  it("counts an academy once when it teaches several selected subjects", async () => {
    await createAcademy(api, { name: "영수", subjects: ["english", "math"] });
    await createAcademy(api, { name: "영어", subjects: ["english"] });

    const result = await searchNames({ subject: ["english", "math"] });

    expect(result).toEqual({ names: ["영수", "영어"], totalCount: 2 });
  });
});

describe.each([
  { field: "subject", filter: { subject: "math" }, matching: {}, excluded: { subjects: ["art"] } },
  {
    field: "grade",
    filter: { grade: "middle" },
    matching: { grades: ["middle"] },
    excluded: { grades: ["high"] },
  },
  {
    field: "tuition",
    filter: { max: 300_000 },
    matching: { courses: [{ monthlyFeeKRW: 300_000 }] },
    excluded: {
      courses: [{ monthlyFeeKRW: 300_000, extras: [{ label: "교재비", amountKRW: 1 }] }],
    },
  },
  { field: "capacity", filter: { cap: 10 }, matching: { capacity: 10 }, excluded: { capacity: 9 } },
])("the $field filter", ({ field, filter, matching, excluded }) => {
  async function createAcademies() {
    await createAcademy(api, { name: "matching", ...matching });
    await createAcademy(api, { name: "excluded", ...excluded });
    await createAcademy(api, { name: "unknown", subjects: [] });
  }

  it("lists only academies with a matching value", async () => {
    await createAcademies();

    expect(await searchNames(filter)).toEqual({ names: ["matching"], totalCount: 1 });
  });

  it("counts the academies that it hides for an unknown value", async () => {
    await createAcademies();

    const { unknownCounts } = await searchAcademies(api, filter);

    expect(unknownCounts).toEqual({
      total: 1,
      subject: 0,
      grade: 0,
      tuition: 0,
      capacity: 0,
      [field]: 1,
    });
  });

  it("adds those academies with includeUnknown", async () => {
    await createAcademies();

    const result = await searchNames({ ...filter, includeUnknown: true });

    expect(result).toEqual({ names: ["matching", "unknown"], totalCount: 2 });
  });
});

it("counts unknown grades and prices together", async () => {
  for (const grades of [["middle"], ["high"], []]) {
    for (const fees of [[300_000], [300_001], []]) {
      const courses = fees.map((monthlyFeeKRW) => ({ gradeBands: grades, monthlyFeeKRW }));
      await createAcademy(api, { name: "가학원", subjects: ["math"], grades, courses });
    }
  }

  const result = await searchAcademies(api, {
    subject: "math",
    grade: "middle",
    max: 300_000,
  });

  expect(result).toMatchObject({
    totalCount: 1,
    unknownCounts: { total: 3, grade: 2, tuition: 2 },
  });
});

it("does not count an unknown price when another filter excludes the academy", async () => {
  await createAcademy(api, { capacity: 5 });

  const { unknownCounts } = await searchAcademies(api, { max: 300_000, cap: 10 });

  expect(unknownCounts.total).toBe(0);
});

describe("an academy with a regular course that names no band", () => {
  const createMixedAcademy = () =>
    createAcademy(api, { courses: [{ gradeBands: ["middle"] }, { gradeBands: [] }] });

  it("matches the band that another course names", async () => {
    await createMixedAcademy();

    expect((await searchAcademies(api, { grade: "middle" })).totalCount).toBe(1);
  });

  it("counts as unknown for the other bands", async () => {
    await createMixedAcademy();

    const result = await searchAcademies(api, { grade: "elementary" });

    expect(result).toMatchObject({ totalCount: 0, unknownCounts: { total: 1, grade: 1 } });
  });
});

it("counts a typed name that an unknown subject hides", async () => {
  await createAcademy(api, { name: "생각하는황소학원", subjects: [] });

  const result = await searchAcademies(api, { subject: "math", searchText: "생각하는황소" });

  expect(result).toMatchObject({ totalCount: 0, unknownCounts: { total: 1, subject: 1 } });
});

it.each([
  [{ sigungu: "중구" }, "sido"],
  [{ sido: "서울특별시", dong: "신사동" }, "sigungu"],
  [{ min: 2, max: 1 }, "max"],
  [{ cap: "many" }, "cap"],
  [{ includeUnknown: "maybe" }, "includeUnknown"],
  [{ sort: "distance" }, "lat"],
  [{ radiusM: 1000 }, "lat"],
  [{ buildingLat: 37.5 }, "buildingLng"],
  [{ cursor: "invalid" }, "cursor"],
])("rejects %j and names %s", async (query, parameterName) => {
  const response = await api.guest.get("/academies").query(query).expect(422);

  expect(response.body.detail).toContain(parameterName);
});
