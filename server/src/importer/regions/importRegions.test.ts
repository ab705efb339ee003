import { describe, expect, it } from "vitest";
import { createDirectoryRow, REGION_ROWS, setUpImporter } from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const [DAECHI_ROW] = REGION_ROWS;
const POINT_ROW = { ...DAECHI_ROW, 폐지여부: undefined, 위도: "37.49", 경도: "127.06" };

describe("importRegions", () => {
  it("imports dongs, and not districts or villages", async () => {
    await importer.importRegions([
      { 법정동코드: "3611000000", 법정동명: "세종특별자치시" },
      { 법정동코드: "3611025000", 법정동명: "세종특별자치시 조치원읍" },
      { 법정동코드: "3611025021", 법정동명: "세종특별자치시 조치원읍 원리" },
    ]);

    expect(await importer.listRegions()).toMatchObject([
      { sido: "세종특별자치시", sigungu: "", dong: "조치원읍" },
    ]);
  });

  it("keeps a point when the code table is imported after the points file", async () => {
    await importer.importRegions([POINT_ROW]);

    await importer.importRegions([DAECHI_ROW]);

    expect(await importer.listRegions()).toMatchObject([{ lat: 37.49, lng: 127.06 }]);
  });

  it("publishes a new point of a dong that already has academies", async () => {
    await importer.importRegions([DAECHI_ROW]);
    await importer.importDirectory([createDirectoryRow()]);

    await importer.importRegions([POINT_ROW]);

    const response = await api.guest
      .get("/regions")
      .query({ sido: "서울특별시", sigungu: "강남구" });
    expect(response.body.items).toMatchObject([{ center: { lat: 37.49, lng: 127.06 } }]);
  });

  it("does not restore an abolished dong from an older file", async () => {
    await importer.importRegions([DAECHI_ROW]);
    await importer.importRegions([{ ...DAECHI_ROW, 폐지여부: "폐지" }]);

    await importer.importRegions([DAECHI_ROW]);

    expect(await importer.listRegions()).toEqual([]);
  });
});
