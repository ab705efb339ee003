// A search takes its page from an index and its counts from stored totals. These tests compare both
// with searchWithScan, which reads every entry, on a generated directory.
import fc from "fast-check";
import { beforeEach, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { searchAcademies } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { refreshSearchIndex } from "../searchIndex/refreshSearchIndex.ts";
import { searchWithScan } from "./searchQueries.ts";
import { searchQuerySchema } from "./searchSchemas.ts";
import { FIRST_SORT_KEY } from "./sortQueries.ts";

const api = setUpTestApi();
const SEED = 1;

const subjects = fc.subarray(["math", "english", "art"]);
const gradeBands = fc.subarray(["elementary", "middle"]);
const createOptional = (...values) =>
  fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });

const academyFields = fc.record({
  name: fc.constantFrom("가람수학", "바른수학", "수학나라", "으뜸수학", "소리미술"),
  region: fc.constantFrom(
    { sido: "서울특별시", sigungu: "강남구", dong: "대치동" },
    { sido: "서울특별시", sigungu: "강남구", dong: null },
    { sido: "서울특별시", sigungu: "서초구", dong: "반포동" },
    { sido: "경기도", sigungu: "파주시", dong: "목동동" },
  ),
  lat: createOptional(37.49, 37.5, 37.52),
  subjects,
  grades: gradeBands,
  capacity: createOptional(5, 20),
  ratingSum: fc.integer({ min: 0, max: 3 }),
  courses: fc.array(
    fc.record({ subjects, gradeBands, monthlyFeeKRW: fc.constantFrom(100_000, 200_000, 300_000) }),
    { maxLength: 3 },
  ),
});

const valueFilters = fc.record({
  subject: subjects,
  grade: createOptional("middle"),
  min: createOptional(200_000),
  max: createOptional(200_000),
  cap: createOptional(20),
  includeUnknown: fc.constantFrom("true", "false"),
});

const AREAS = [
  {},
  { sido: "서울특별시" },
  { sido: "서울특별시", sigungu: "강남구" },
  { sido: "서울특별시", sigungu: "강남구", dong: "대치동" },
];
const SORTS = ["name", "tuition", "rating", "distance"];
const ORIGIN = { lat: 37.5, lng: 127.05 };

beforeEach(async () => {
  for (const { region, lat, ...fields } of fc.sample(academyFields, { seed: SEED, numRuns: 60 })) {
    const position = lat && { lat, lng: 127.06, positionPrecision: "building" };
    const reviewCount = Math.sign(fields.ratingSum);
    await createAcademy(api, { ...fields, ...region, ...position, reviewCount });
  }
});

async function readAllPages(query) {
  const { items, nextCursor, totalCount, unknownCounts } = await searchAcademies(api, {
    ...query,
    limit: 7,
  });
  const laterItems = nextCursor ? (await readAllPages({ ...query, cursor: nextCursor })).items : [];
  return { items: [...items, ...laterItems], totalCount, unknownCounts };
}

async function scanEntries(query) {
  const row = await searchWithScan(
    api.db,
    searchQuerySchema.parse({ ...query, limit: 100 }),
    FIRST_SORT_KEY,
  );
  const items = row.cards;
  const unknownCounts = {
    total: row.unknownCount,
    grade: row.unknownGradeCount,
    tuition: row.unknownTuitionCount,
    capacity: row.unknownCapacityCount,
  };
  return { items, totalCount: items.length, unknownCounts };
}

function sampleQueries(sort) {
  const filterSets = fc.sample(valueFilters, { seed: SEED, numRuns: 25 });
  return AREAS.flatMap((area) =>
    filterSets.map((filters) => ({ ...area, ...filters, ...ORIGIN, sort })),
  );
}

it.each(SORTS)("gives the result of a scan for any filters sorted by %s", async (sort) => {
  for (const query of sampleQueries(sort)) {
    expect({ query, ...(await readAllPages(query)) }).toEqual({
      query,
      ...(await scanEntries(query)),
    });
  }
});

it.each(["수학", "람"])("gives the result of a scan for the name %s", async (nameQuery) => {
  const filterSets = [{}, { subject: "math" }, { sido: "서울특별시", max: 200_000 }];

  for (const filters of filterSets) {
    for (const sort of SORTS) {
      const query = { nameQuery, sort, ...filters, ...ORIGIN };
      expect({ query, ...(await readAllPages(query)) }).toEqual({
        query,
        ...(await scanEntries(query)),
      });
    }
  }
});

it("gives the result of a scan after prices, capacities and statuses change", async () => {
  await api.db.query(
    "UPDATE courses SET monthly_fee_krw = monthly_fee_krw + 100000 WHERE sort_index = 0",
  );
  const { rows } = await api.db.query(
    `UPDATE academies SET capacity = 25 - capacity,
       status = CASE name WHEN '가람수학' THEN 'closed' ELSE 'open' END
     RETURNING id`,
  );

  await refreshSearchIndex(
    api.db,
    rows.map((row) => row.id),
  );

  for (const query of sampleQueries("name")) {
    expect({ query, ...(await readAllPages(query)) }).toEqual({
      query,
      ...(await scanEntries(query)),
    });
  }
});

it("counts every match in the clusters of a country-wide map", async () => {
  const view = { south: 33, west: 125, north: 39, east: 130 };

  for (const filters of fc.sample(valueFilters, { seed: SEED, numRuns: 25 })) {
    const { body } = await api.guest.get("/academies/markers").query({ ...view, ...filters });

    const academyCount = body.items.reduce((sum, marker) => sum + marker.academyCount, 0);
    expect({ filters, academyCount }).toEqual({
      filters,
      academyCount: (await scanEntries(filters)).totalCount,
    });
  }
});
