import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { searchAcademyNames } from "../../../../test/directory.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { refreshSearchIndex } from "../searchIndex/refreshSearchIndex.ts";
import { MAX_MARKER_COUNT } from "./schemas.ts";

const api = setUpTestApi();
const STREET_VIEW = { south: 37.48, west: 127.04, north: 37.52, east: 127.08 };
const COUNTRY_VIEW = { south: 33, west: 125, north: 39, east: 130 };
const DAECHI = { sido: "서울특별시", sigungu: "강남구", dong: "대치동" };
const POSITION = { lat: 37.501, lng: 127.06 };

function createLocatedAcademy(overrides = {}) {
  return createAcademy(api, { ...POSITION, positionPrecision: "building", ...overrides });
}

async function listMarkers(query) {
  return (await api.guest.get("/academies/markers").query(query).expect(200)).body.items;
}

describe("street view", () => {
  it("labels a pin with the price of the selected subject", async () => {
    const academy = await createLocatedAcademy({
      courses: [
        { subjects: ["english"], monthlyFeeKRW: 100_000 },
        { subjects: ["math"], monthlyFeeKRW: 200_000 },
      ],
    });

    expect(await listMarkers({ ...STREET_VIEW, subject: "math" })).toEqual([
      {
        kind: "academy",
        ...POSITION,
        academyCount: 1,
        academyId: academy.id,
        name: academy.name,
        monthlyTotalKRW: 200_000,
      },
    ]);
  });

  it("omits an academy outside the view", async () => {
    await createLocatedAcademy({ lat: 37.53 });

    expect(await listMarkers(STREET_VIEW)).toEqual([]);
  });

  it("shows academies at one position as a building", async () => {
    await createLocatedAcademy({ courses: [{ monthlyFeeKRW: 200_000 }] });
    await createLocatedAcademy();

    expect(await listMarkers(STREET_VIEW)).toEqual([
      { kind: "building", ...POSITION, academyCount: 2, lowestMonthlyTotalKRW: 200_000 },
    ]);
  });

  it("lists the academies of a building without those of the next one", async () => {
    await createLocatedAcademy({ name: "가학원" });
    await createLocatedAcademy({ name: "나학원" });
    await createLocatedAcademy({ name: "다학원", lat: POSITION.lat + 0.00001 });

    const names = await searchAcademyNames(api, {
      buildingLat: POSITION.lat,
      buildingLng: POSITION.lng,
    });

    expect(names).toEqual(["가학원", "나학원"]);
  });

  it("clusters buildings that would overlap", async () => {
    await createLocatedAcademy({ lat: 37.501 });
    await createLocatedAcademy({ lat: 37.5012 });

    expect(await listMarkers(STREET_VIEW)).toMatchObject([
      { kind: "cluster", academyCount: 2, bounds: { south: 37.501, north: 37.5012 } },
    ]);
  });

  it("lists exactly the academies in a cluster's bounds", async () => {
    await createLocatedAcademy({ name: "가학원", lat: 37.5010123, lng: 127.0600456 });
    await createLocatedAcademy({ name: "나학원", lat: 37.5010789, lng: 127.0600123 });
    const [{ bounds }] = await listMarkers(STREET_VIEW);
    await createLocatedAcademy({ name: "다학원", lat: bounds.north + 0.000001, lng: bounds.west });
    await createAcademy(api, { name: "라학원" });

    const names = await searchAcademyNames(api, {
      clusterSouth: bounds.south,
      clusterWest: bounds.west,
      clusterNorth: bounds.north,
      clusterEast: bounds.east,
    });

    expect(names).toEqual(["가학원", "나학원"]);
  });

  it("rejects incomplete cluster bounds", async () => {
    const response = await api.guest.get("/academies").query({ clusterNorth: 37.5 });

    expect(response.body.code).toBe("invalidInput");
  });

  it.each([{}, { cap: 5 }])(
    "counts academies with only a dong in one marker under %j",
    async (filters) => {
      await createLocatedAcademy({ capacity: 9 });
      await createAcademy(api, { capacity: 9 });
      await createAcademy(api, { capacity: 9 });

      expect(await listMarkers({ ...STREET_VIEW, ...filters })).toMatchObject([
        { kind: "academy" },
        { kind: "dong", ...DAECHI, academyCount: 2 },
      ]);
    },
  );

  it("lists the academies of a dong marker", async () => {
    await createLocatedAcademy({ name: "가학원" });
    await createAcademy(api, { name: "나학원" });

    expect(await searchAcademyNames(api, { ...DAECHI, precision: "dong" })).toEqual(["나학원"]);
  });

  it("counts 900 buildings in at most 500 markers", async () => {
    const { rows } = await api.pool.query(
      `INSERT INTO academies (name, type, sido, sigungu, address, updated_at, position_precision, lat, lng)
       SELECT '학원', 'academy', '서울특별시', '강남구', '', $1, 'building', 37.48 + y * 0.0013, 127.04 + x * 0.0013
       FROM generate_series(1, 30) AS x, generate_series(1, 30) AS y RETURNING id`,
      [api.clock.now()],
    );
    await refreshSearchIndex(
      api.db,
      rows.map((row) => row.id),
    );

    const { body } = await api.guest.get("/academies/markers").query(STREET_VIEW);

    expect(body.totalCount).toBe(900);
    expect(body.items.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });
});

describe("district view", () => {
  const DISTRICT_VIEW = { south: 37.45, west: 127, north: 37.55, east: 127.1 };

  it("counts an academy whose dong's point is outside the view", async () => {
    await insertRow(api.db, "regions", { code: "1168010600", ...DAECHI, lat: 37.56, lng: 127.06 });
    await createLocatedAcademy();

    expect(await listMarkers(DISTRICT_VIEW)).toMatchObject([
      { ...POSITION, areaNames: ["대치동"], academyCount: 1 },
    ]);
  });

  it("counts an academy with no position at its dong's point", async () => {
    await insertRow(api.db, "regions", { code: "1168010600", ...DAECHI, ...POSITION });
    await createAcademy(api);

    expect(await listMarkers(DISTRICT_VIEW)).toMatchObject([{ ...POSITION, academyCount: 1 }]);
  });

  it("returns pins for a selected dong in a view that is 0.3 degrees tall", async () => {
    const view = { ...DISTRICT_VIEW, south: 37.35, north: 37.65 };
    await createLocatedAcademy();

    expect(await listMarkers({ ...view, ...DAECHI })).toMatchObject([{ kind: "academy" }]);
  });
});

describe("country view", () => {
  const HAEUNDAE = {
    sido: "부산광역시",
    sigungu: "해운대구",
    dong: "좌동",
    lat: 35.17,
    lng: 129.17,
  };

  it("counts each province, with its academies that have no position", async () => {
    await createLocatedAcademy();
    await createAcademy(api, { dong: null });
    await createLocatedAcademy(HAEUNDAE);

    expect(await listMarkers(COUNTRY_VIEW)).toMatchObject([
      { kind: "cluster", areaNames: ["서울특별시"], academyCount: 2 },
      { kind: "cluster", areaNames: ["부산광역시"], academyCount: 1 },
    ]);
  });

  it("merges provinces that would overlap, largest first", async () => {
    await createLocatedAcademy();
    await createLocatedAcademy();
    await createLocatedAcademy({ sido: "경기도", sigungu: "과천시", lat: 37.43, lng: 126.99 });

    expect(await listMarkers(COUNTRY_VIEW)).toMatchObject([
      { areaNames: ["서울특별시", "경기도"], academyCount: 3 },
    ]);
  });

  it("shows only the selected dong", async () => {
    await createLocatedAcademy();
    await createLocatedAcademy({ dong: "역삼동" });

    expect(await listMarkers({ ...COUNTRY_VIEW, ...DAECHI })).toMatchObject([
      { areaNames: ["대치동"], academyCount: 1 },
    ]);
  });
});

it("shows a dong when its district's center is outside the view", async () => {
  await createLocatedAcademy({ dong: "대치동", lat: 37.2 });
  await createLocatedAcademy({ dong: "역삼동", lat: 37.8 });

  const markers = await listMarkers({ south: 37.1, west: 127, north: 37.3, east: 127.2 });

  expect(markers).toMatchObject([{ areaNames: ["대치동"], academyCount: 1 }]);
});

describe.each([STREET_VIEW, COUNTRY_VIEW])(
  "filters between latitudes $south and $north",
  (view) => {
    it.each([
      { subject: "english" },
      { grade: "high" },
      { max: 100_000 },
      { cap: 30 },
      { searchText: "ㅂㅂ" },
    ])("counts only the academy that matches %j", async (filters) => {
      await createLocatedAcademy({ courses: [{}] });
      await createLocatedAcademy({
        name: "별빛영어",
        subjects: ["english"],
        capacity: 30,
        courses: [{ gradeBands: ["high"], monthlyFeeKRW: 100_000 }],
      });

      expect(await listMarkers({ ...view, ...filters })).toMatchObject([{ academyCount: 1 }]);
    });
  },
);

it.each([
  { south: -90, west: -180, north: 90, east: 180 },
  { south: 0, west: 0, north: 5e-324, east: 5e-324 },
])("does not fail on the extreme view %j", async (view) => {
  await createLocatedAcademy();

  const response = await api.guest.get("/academies/markers").query(view);

  expect(response.status).toBeOneOf([200, 422]);
});
