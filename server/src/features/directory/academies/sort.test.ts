import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { searchAcademies } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();
const ORIGIN = { lat: 37.5, lng: 127.06 };

async function listNamesPageByPage(query) {
  const names = [];
  let cursor;
  do {
    const page = await searchAcademies(api, { ...query, limit: 1, cursor });
    names.push(...page.items.map((card) => card.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

function createPosition(lat, lng = ORIGIN.lng) {
  return { lat, lng, positionPrecision: "building" };
}

// A name filter makes the search scan its matches; without one it reads the sort indexes.
describe.each([
  { scope: "the country", filters: {} },
  { scope: "a district", filters: { sido: "서울특별시", sigungu: "강남구" } },
  { scope: "a name search", filters: { nameQuery: "학원" } },
])("sorting $scope", ({ filters }) => {
  it("lists academies that share a name once each, in name order", async () => {
    for (const name of ["다학원", "가학원", "나학원", "나학원"]) await createAcademy(api, { name });

    expect(await listNamesPageByPage(filters)).toEqual(["가학원", "나학원", "나학원", "다학원"]);
  });

  it("sorts by tuition with unknown prices last", async () => {
    await createAcademy(api, { name: "가학원" });
    await createAcademy(api, { name: "나학원" });
    await createAcademy(api, { name: "다학원", courses: [{ monthlyFeeKRW: 300_000 }] });
    await createAcademy(api, { name: "라학원", courses: [{ monthlyFeeKRW: 200_000 }] });
    await createAcademy(api, { name: "마학원", courses: [{ monthlyFeeKRW: 200_000 }] });

    const names = await listNamesPageByPage({ ...filters, sort: "tuition" });

    expect(names).toEqual(["라학원", "마학원", "다학원", "가학원", "나학원"]);
  });

  it("sorts an academy with several selected subjects once, by the cheapest", async () => {
    await createAcademy(api, { name: "가학원", courses: [{ monthlyFeeKRW: 200_000 }] });
    await createAcademy(api, {
      name: "나학원",
      courses: [
        { subjects: ["math"], monthlyFeeKRW: 300_000 },
        { subjects: ["english"], monthlyFeeKRW: 100_000 },
      ],
    });

    const query = { ...filters, sort: "tuition", subject: ["math", "english"] };

    expect(await listNamesPageByPage(query)).toEqual(["나학원", "가학원"]);
  });

  it.each([
    { includeUnknown: false, expectedNames: ["다학원"] },
    { includeUnknown: true, expectedNames: ["다학원", "가학원"] },
  ])(
    "keeps the tuition order inside the range with includeUnknown $includeUnknown",
    async ({ includeUnknown, expectedNames }) => {
      await createAcademy(api, { name: "가학원" });
      await createAcademy(api, { name: "나학원", courses: [{ monthlyFeeKRW: 100_000 }] });
      await createAcademy(api, { name: "다학원", courses: [{ monthlyFeeKRW: 200_000 }] });

      const query = { ...filters, sort: "tuition", min: 200_000, includeUnknown };

      expect(await listNamesPageByPage(query)).toEqual(expectedNames);
    },
  );

  it("leaves a closed academy out of the tuition order", async () => {
    await createAcademy(api, { status: "closed", courses: [{}] });

    expect(await listNamesPageByPage({ ...filters, sort: "tuition" })).toEqual([]);
  });

  it("sorts by rating, then by review count, with unrated academies last", async () => {
    await createAcademy(api, { name: "가학원" });
    await createAcademy(api, { name: "나학원", reviewCount: 3, ratingSum: 10 });
    await createAcademy(api, { name: "다학원", reviewCount: 1, ratingSum: 5 });
    await createAcademy(api, { name: "라학원", reviewCount: 2, ratingSum: 10 });

    const names = await listNamesPageByPage({ ...filters, sort: "rating" });

    expect(names).toEqual(["라학원", "다학원", "나학원", "가학원"]);
  });

  it("sorts by distance to the building or the dong, with unlocated academies last", async () => {
    const region = { code: "1168010600", sido: "서울특별시", sigungu: "강남구", dong: "대치동" };
    await insertRow(api.db, "regions", { ...region, lat: 37.502, lng: ORIGIN.lng });
    await createAcademy(api, { name: "가학원", dong: null });
    await createAcademy(api, { name: "나학원", ...createPosition(37.503) });
    await createAcademy(api, { name: "다학원" });
    await createAcademy(api, { name: "바학원", ...createPosition(37.501) });
    await createAcademy(api, { name: "마학원", ...createPosition(37.501) });
    await createAcademy(api, { name: "라학원", ...createPosition(37.501) });

    const names = await listNamesPageByPage({ ...filters, ...ORIGIN, sort: "distance" });

    expect(names).toEqual(["라학원", "마학원", "바학원", "다학원", "나학원", "가학원"]);
  });
});

it.each([
  { direction: "north", position: createPosition(37.509), expectedDistanceM: 1001 },
  { direction: "east", position: createPosition(37.5, 127.07), expectedDistanceM: 882 },
])("reports the distance in meters to the $direction", async ({ position, expectedDistanceM }) => {
  await createAcademy(api, position);

  const { items } = await searchAcademies(api, ORIGIN);

  expect(items[0].distanceM).toBe(expectedDistanceM);
});
