import { beforeEach, describe, expect, it } from "vitest";
import {
  createCoordinateRow,
  createDirectoryRow,
  setUpImporter,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const importer = setUpImporter(setUpTestApi());

describe("importCoordinates", () => {
  beforeEach(async () => {
    await importer.importDirectory([createDirectoryRow()]);
  });

  it("positions an academy at its building", async () => {
    await importer.importCoordinates([createCoordinateRow()]);

    expect(await importer.listAcademies()).toMatchObject([
      { lat: 37.5, lng: 127.06, position_precision: "building" },
    ]);
  });

  it("ignores the same road and number in another district", async () => {
    await importer.importCoordinates([
      createCoordinateRow({ 소재지도로명주소: "서울특별시 마포구 배움로 12" }),
    ]);

    expect(await importer.listAcademies()).toMatchObject([{ lat: null }]);
  });

  it("overwrites nothing from an older file", async () => {
    await importer.importCoordinates([createCoordinateRow()]);

    await importer.importCoordinates([createCoordinateRow({ WGS84위도: "37.6" })], {
      sourceDate: "2020-01-01",
    });

    expect(await importer.listAcademies()).toMatchObject([{ lat: 37.5 }]);
  });

  it("removes the position when the academy moves to an unknown building", async () => {
    await importer.importCoordinates([createCoordinateRow()]);

    await importer.importDirectory([
      createDirectoryRow({ 도로명주소: "서울특별시 강남구 샘터로 3" }),
    ]);

    expect(await importer.listAcademies()).toMatchObject([{ lat: null }]);
  });
});
