import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createPointAtDistance, ENTRANCE_POSITION } from "../../../../dev/factories/attendance.ts";
import { createCoordinateRow, setUpImporter } from "../../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { BOUNDS_BY_SIDO } from "../../../domain/provinceBounds.ts";
import { PROVINCES } from "../../../importer/parsers/provinces.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

/** Returns a function that sets the entrance at a distance and returns the error code, if any. */
async function createEntranceSetter() {
  const address = "서울특별시 강남구 배움로 12, 3층 (대치동)";
  const { director, academy } = await createAcademyOwner(api, { address });
  return async (distanceM) => {
    const point = createPointAtDistance(distanceM);
    return (await api.as(director).put(`/academies/${academy.id}/entrance`).send(point)).body.code;
  };
}

function importBuilding() {
  const { lat, lng } = ENTRANCE_POSITION;
  const row = createCoordinateRow({ WGS84위도: String(lat), WGS84경도: String(lng) });
  return importer.importCoordinates([row]);
}

function createNeighbor() {
  return createAcademy(api, { ...ENTRANCE_POSITION, positionPrecision: "building" });
}

const CASES = [
  [300, "entranceFarFromBuilding", importBuilding],
  [5000, "entranceFarFromDong", createNeighbor],
];

it.each(CASES)(
  "rejects an entrance over %i m away with %s",
  async (limitM, code, createPosition) => {
    await createPosition();
    const setEntrance = await createEntranceSetter();

    expect(await setEntrance(limitM + 1)).toBe(code);
  },
);

it.each(CASES)(
  "applies the %i m limit to a series of moves",
  async (limitM, code, createPosition) => {
    await createPosition();
    const setEntrance = await createEntranceSetter();

    expect([await setEntrance(limitM), await setEntrance(limitM + 50)]).toEqual([undefined, code]);
  },
);

it("rejects an entrance in another province when no coordinates are imported", async () => {
  const setEntrance = await createEntranceSetter();

  expect(await setEntrance(40_000)).toBe("entranceOutsideProvince");
});

it("has bounds for every province", () => {
  expect(Object.keys(BOUNDS_BY_SIDO)).toEqual(PROVINCES.map(({ sido }) => sido));
});
