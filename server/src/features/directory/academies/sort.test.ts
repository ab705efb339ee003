import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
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

describe("sort", () => {
  it("lists academies that share a name once each, in name order", async () => {
    for (const name of ["다학원", "가학원", "나학원", "나학원"]) await createAcademy(api, { name });

    expect(await listNamesPageByPage({ sort: "name" })).toEqual([
      "가학원",
      "나학원",
      "나학원",
      "다학원",
    ]);
  });

  it("sorts by tuition with unknown prices last", async () => {
    await createAcademy(api, { name: "가학원" });
    await createAcademy(api, { name: "나학원" });
    await createAcademy(api, { name: "다학원", courses: [{ monthlyFeeKRW: 300_000 }] });
    await createAcademy(api, { name: "라학원", courses: [{ monthlyFeeKRW: 200_000 }] });
    await createAcademy(api, { name: "마학원", courses: [{ monthlyFeeKRW: 200_000 }] });

    const names = await listNamesPageByPage({ sort: "tuition" });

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

    const query = { sort: "tuition", subject: ["math", "english"] };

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

      const query = { sort: "tuition", min: 200_000, includeUnknown };

      expect(await listNamesPageByPage(query)).toEqual(expectedNames);
    },
  );

  it("leaves a closed academy out of the tuition order", async () => {
    await createAcademy(api, { status: "closed", courses: [{}] });

    expect(await listNamesPageByPage({ sort: "tuition" })).toEqual([]);
  });

  it("sorts by rating, then by review count, with unrated academies last", async () => {
    await createAcademy(api, { name: "가학원" });
    await createAcademy(api, { name: "나학원", reviewCount: 3, ratingSum: 10 });
    await createAcademy(api, { name: "다학원", reviewCount: 1, ratingSum: 5 });
    await createAcademy(api, { name: "라학원", reviewCount: 2, ratingSum: 10 });

    const names = await listNamesPageByPage({ sort: "rating" });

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

    const names = await listNamesPageByPage({ ...ORIGIN, sort: "distance" });

    expect(names).toEqual(["라학원", "마학원", "바학원", "다학원", "나학원", "가학원"]);
  });
});

describe("the default order", () => {
  it("lists verified, priced, with hours and reviewed listings first, in that priority", async () => {
    await createAcademy(api, { name: "bare" });
    await createAcademy(api, { name: "reviewed", reviewCount: 1, ratingSum: 5 });
    await createAcademy(api, { name: "priced", courses: [{ monthlyFeeKRW: 50_000 }] });
    await createAcademy(api, { name: "with hours", courses: [{ monthlyMinutes: 960 }] });
    await createAcademyOwner(api, { name: "verified" });

    expect(await listNamesPageByPage({})).toEqual([
      "verified",
      "with hours",
      "priced",
      "reviewed",
      "bare",
    ]);
  });

  it.each(["relevance", "tuition", "rating"])(
    "lists the longest open first among bare listings sorted by %s",
    async (sort) => {
      await createAcademy(api, { name: "1등급학원" });
      await createAcademy(api, { name: "가학원", openedOn: "2020-03-01" });
      await createAcademy(api, { name: "나학원", openedOn: "1998-03-01" });

      expect(await listNamesPageByPage({ sort })).toEqual(["나학원", "가학원", "1등급학원"]);
    },
  );

  it("lists a reviewed academy before an older one", async () => {
    await createAcademy(api, { name: "older", openedOn: "1956-04-01" });
    await createAcademy(api, { name: "reviewed", reviewCount: 1, ratingSum: 5 });

    expect(await listNamesPageByPage({})).toEqual(["reviewed", "older"]);
  });

  it("lists a study hall last", async () => {
    await createAcademy(api, { name: "가독서실", category: "studyHall", courses: [{}] });
    await createAcademy(api, { name: "나학원" });

    expect(await listNamesPageByPage({})).toEqual(["나학원", "가독서실"]);
  });

  it("lists the nearest first when lat and lng are given", async () => {
    await createAcademy(api, { name: "far", ...createPosition(37.51), courses: [{}] });
    await createAcademy(api, { name: "near", ...createPosition(37.501) });

    expect(await listNamesPageByPage(ORIGIN)).toEqual(["near", "far"]);
  });
});

describe("radiusM", () => {
  it("lists the academies inside the radius in every district", async () => {
    await createAcademy(api, { name: "강남", ...createPosition(37.508) });
    await createAcademy(api, { name: "송파", sigungu: "송파구", ...createPosition(37.501) });
    await createAcademy(api, { name: "outside", ...createPosition(37.51) });

    expect(await listNamesPageByPage({ ...ORIGIN, radiusM: 1000 })).toEqual(["송파", "강남"]);
  });

  it("includes an academy with no position when its dong's point is inside", async () => {
    await createAcademy(api, { name: "located", ...createPosition(37.501) });
    await createAcademy(api, { name: "same dong" });
    await createAcademy(api, { name: "other dong", dong: "역삼동" });

    expect(await listNamesPageByPage({ ...ORIGIN, radiusM: 1000 })).toEqual([
      "located",
      "same dong",
    ]);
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
