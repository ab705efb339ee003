import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { insertRow } from "../../../../dev/factories/insertRow.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { refreshAreaPositions } from "../searchIndex/refreshSearchIndex.ts";

const api = setUpTestApi();
const GANGNAM = { sido: "서울특별시", sigungu: "강남구" };

async function listRegions(query = {}) {
  return (await api.guest.get("/regions").query(query).expect(200)).body.items;
}

it("lists the provinces with their open academy counts", async () => {
  await createAcademy(api);
  await createAcademy(api, { dong: null });
  await createAcademy(api, { sido: "부산광역시", status: "closed" });

  expect(await listRegions()).toEqual([
    {
      level: "sido",
      name: "서울특별시",
      sido: "서울특별시",
      sigungu: null,
      dong: null,
      academyCount: 2,
      center: null,
      bounds: null,
    },
  ]);
});

it("lists the districts of one province in name order", async () => {
  await createAcademy(api, { sigungu: "서초구" });
  await createAcademy(api, { sigungu: "강남구" });
  await createAcademy(api, { sido: "부산광역시", sigungu: "남구" });

  expect(await listRegions({ sido: "서울특별시" })).toMatchObject([
    { sigungu: "강남구" },
    { sigungu: "서초구" },
  ]);
});

it("lists no neighborhood for academies without a dong", async () => {
  await createAcademy(api, { dong: "대치동" });
  await createAcademy(api, { dong: null });

  expect(await listRegions(GANGNAM)).toMatchObject([{ dong: "대치동", academyCount: 1 }]);
});

it("lists the neighborhoods of 세종 directly under the province", async () => {
  await createAcademy(api, { sido: "세종특별자치시", sigungu: "", dong: "새롬동" });

  const regions = await listRegions({ sido: "세종특별자치시" });

  expect(regions).toMatchObject([{ level: "dong", sigungu: "", dong: "새롬동" }]);
});

it("returns a district's bounds around its dongs", async () => {
  await createAcademy(api, { lat: 37.49, lng: 127.06, positionPrecision: "building" });
  await createAcademy(api, {
    dong: "역삼동",
    lat: 37.51,
    lng: 127.04,
    positionPrecision: "building",
  });

  const [district] = await listRegions({ sido: "서울특별시" });

  expect(district.bounds).toEqual({
    south: expect.closeTo(37.482, 6),
    west: expect.closeTo(127.032, 6),
    north: expect.closeTo(37.518, 6),
    east: expect.closeTo(127.068, 6),
  });
});

it("returns a dong's bounds that contain its outermost academies", async () => {
  await createAcademy(api, { lat: 37.48, lng: 127.04, positionPrecision: "building" });
  await createAcademy(api, { lat: 37.52, lng: 127.08, positionPrecision: "building" });

  const [dong] = await listRegions(GANGNAM);

  expect(dong.bounds).toEqual({ south: 37.48, west: 127.04, north: 37.52, east: 127.08 });
});

it("prefers a dong's imported point to its academies' positions", async () => {
  await createAcademy(api, { lat: 37.49, lng: 127.05, positionPrecision: "building" });
  const center = { lat: 37.5, lng: 127.06 };
  await insertRow(api.db, "regions", { code: "1168010600", ...GANGNAM, dong: "대치동", ...center });

  await refreshAreaPositions(api.db);

  expect(await listRegions(GANGNAM)).toMatchObject([{ center }]);
});
