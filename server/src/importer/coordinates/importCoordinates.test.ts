import { beforeEach, describe, expect, it } from "vitest";
import {
  createCoordinateRow,
  createDirectoryRow,
  REGION_ROWS,
  setUpImporter,
} from "../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../test/testApi.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);

const SHOP_HEADERS =
  `상가업소번호 상호명 지점명 상권업종대분류코드 상권업종대분류명 상권업종중분류코드
  상권업종중분류명 상권업종소분류코드 상권업종소분류명 표준산업분류코드 표준산업분류명 시도코드 시도명
  시군구코드 시군구명 행정동코드 행정동명 법정동코드 법정동명 지번코드 대지구분코드 대지구분명 지번본번지
  지번부번지 지번주소 도로명코드 도로명 건물본번지 건물부번지 건물관리번호 건물명 도로명주소 구우편번호
  신우편번호 동정보 층정보 호정보 경도 위도`.split(/\s+/);

function createShopRow(shopName: string) {
  return {
    ...Object.fromEntries(SHOP_HEADERS.map((header) => [header, ""])),
    상호명: shopName,
    지번주소: "서울특별시 강남구 대치동 900",
    도로명: "서울특별시 강남구 배움로",
    도로명주소: "서울특별시 강남구 배움로 12",
    경도: "127.06",
    위도: "37.5",
  };
}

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

  it("stores one position for the shops of a building in the 39-column layout", async () => {
    await importer.importCoordinates([createShopRow("배움문구"), createShopRow("배움분식")]);

    const { rows } = await api.db.query("SELECT building_key, lat, lng FROM building_positions");
    expect(rows).toEqual([{ building_key: "강남구|배움로|12", lat: 37.5, lng: 127.06 }]);
  });

  it.each([
    ["E10", "인천광역시 서구 배움로 1", "인천광역시 검단구 배움로 1"],
    ["E10", "인천광역시 제물포구 배움로 1", "인천광역시 동구 배움로 1"],
    ["I10", "세종특별자치시 배움로 1", "세종특별자치시 세종특별자치시 배움로 1"],
    ["J10", "경기도 부천시 배움로 1", "경기도 부천시 오정구 배움로 1"],
  ])("matches an academy of office %s at %s with %s", async (officeCode, address, fileAddress) => {
    await importer.importDirectory([
      createDirectoryRow({ 시도교육청코드: officeCode, 도로명주소: address }),
    ]);

    await importer.importCoordinates([createCoordinateRow({ 소재지도로명주소: fileAddress })]);

    expect(await importer.listAcademies()).toMatchObject([{ lat: null }, { lat: 37.5 }]);
  });

  it("assigns a dong without a point the position of its academies", async () => {
    await importer.importRegions(REGION_ROWS);

    await importer.importCoordinates([createCoordinateRow()]);

    const response = await api.guest
      .get("/regions")
      .query({ sido: "서울특별시", sigungu: "강남구" });
    expect(response.body.items).toMatchObject([
      { name: "대치동", center: { lat: 37.5, lng: 127.06 } },
    ]);
  });

  it("rejects a file with no valid row", async () => {
    const rows = [createCoordinateRow({ WGS84위도: "127.06", WGS84경도: "37.5" })];

    await expect(importer.importCoordinates(rows)).rejects.toThrow("not WGS84 degrees");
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
