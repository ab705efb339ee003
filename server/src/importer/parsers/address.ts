import { SEJONG } from "../../domain/geography.ts";
import { findProvinceByName, type Province } from "./provinces.ts";

export interface Address {
  province: Province;
  /** As written, so possibly a former name or a city without its 구. Empty for 세종. */
  district: string;
  /** The 읍 or 면, when it follows the district. */
  township: string | null;
  road: { name: string; buildingNumber: string } | null;
}

const TRANSFERRED_DISTRICTS: [RegExp, string][] = [
  [/^(충청남도|충남) 연기군/, SEJONG],
  [/^(경상북도|경북) 군위군/, "대구광역시 군위군"],
];
// Incheon's districts were redrawn in July 2026, and sources use the names of either side.
const BUILDING_KEY_DISTRICTS = new Map([
  ["인천광역시 동구", "중구"],
  ["인천광역시 제물포구", "중구"],
  ["인천광역시 영종구", "중구"],
  ["인천광역시 서해구", "서구"],
  ["인천광역시 검단구", "서구"],
  ["인천광역시 남구", "미추홀구"],
]);
const PROVINCE_PATTERN = /^(\S+?(?:특별시|광역시|특별자치[시도])|\S+) ?(.*)$/;
const AREA_PATTERN =
  /^(?:([가-힣]+시 [가-힣]+구|[가-힣]+[시군구])(?: |$))?(?:([가-힣\d]+[읍면])(?: |$))?(.*)$/;
// The lookahead stops the 22 of "광장로 22번길" from being read as a building number.
const ROAD_PATTERN =
  /([가-힣A-Za-z\d.·]+(?:로|길|거리)(?: \d+[가-힣]{0,2}길)?)[ ,]*(?:지하 ?)?(\d+(?:-\d+)?)(?!\d|[가-힣]{0,2}길)/;
// Both address columns may end with the dong: "(고운동, 에이스프라자) (고운동)".
const REPEATED_DONG_PATTERN = /\(([^(),]+)(,[^()]*)?\) \(\1\2?(,[^()]*)?\)/g;

/** Finds the first road name and building number in `text`. */
export function parseRoad(text: string): Address["road"] {
  const [, roadName, buildingNumber] = ROAD_PATTERN.exec(text) ?? [];
  return roadName && buildingNumber ? { name: roadName.replace(" ", ""), buildingNumber } : null;
}

/** Parses a road address. Returns null when it names no province or no district. */
export function parseAddress(text: string): Address | null {
  const transfer = TRANSFERRED_DISTRICTS.find(([pattern]) => pattern.test(text));
  const currentText = transfer ? text.replace(...transfer) : text;
  const [, provinceName = "", afterProvince = ""] = PROVINCE_PATTERN.exec(currentText) ?? [];
  const province = findProvinceByName(provinceName);
  if (!province) return null;

  const [, district = "", township = null, afterArea = ""] = AREA_PATTERN.exec(afterProvince) ?? [];
  const hasDistricts = province.sido !== SEJONG;
  if (hasDistricts && district === "") return null;

  return { province, district: hasDistricts ? district : "", township, road: parseRoad(afterArea) };
}

/** Returns 성남시 for "성남시 분당구". Sources disagree on whether they name a city's 구. */
export function getMunicipality(district: string): string {
  const spaceIndex = district.indexOf(" ");
  return spaceIndex === -1 ? district : district.slice(0, spaceIndex);
}

/** Identifies a building within its province. */
export function createBuildingKey({ province, district, road }: Address): string | null {
  const keyDistrict =
    BUILDING_KEY_DISTRICTS.get(`${province.sido} ${district}`) ?? getMunicipality(district);
  return road && `${keyDistrict}|${road.name}|${road.buildingNumber}`;
}

/** Identifies an academy within its province. It omits the district, which may be renamed. */
export function createAcademyMatchKey(name: string, { road }: Address): string | null {
  return road && `${name.replaceAll(" ", "").toLowerCase()}|${road.name}|${road.buildingNumber}`;
}

/** Joins the two address columns for display, without their stray commas and empty parentheses. */
export function formatAddress(roadAddress: string, detail: string): string {
  return `${roadAddress}, ${detail}`
    .replaceAll(/\([ ,]*\)/g, "")
    .replaceAll(/ *,(?: *,)+ *| +, */g, ", ")
    .replaceAll(/(?<=[동가읍면]),(?=\S)/g, ", ")
    .replaceAll(/[ ,]*\(/g, " (")
    .replaceAll(REPEATED_DONG_PATTERN, "($1$2$3)")
    .replace(/[ ,]+$/, "");
}
