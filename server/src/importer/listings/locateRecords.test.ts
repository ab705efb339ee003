import { describe, expect, it } from "vitest";
import { locateRecords } from "./locateRecords.ts";

const REGIONS = [
  ["경기도", "파주시", "목동"],
  ["경기도", "파주시", "목동동"],
  ["경기도", "파주시", "문산읍"],
  ["경기도", "부천시 원미구", "중동"],
  ["경기도", "화성시 동탄구", "중동"],
  ["전북특별자치도", "전주시 덕진구", "송천동1가"],
  ["인천광역시", "검단구", "금곡동"],
  ["인천광역시", "제물포구", "금곡동"],
  ["인천광역시", "제물포구", "송림동"],
].map(([sido, sigungu, dong]) => ({ sido, sigungu, dong }));

/** Returns the district and dong of the first address; the others are its neighbors. */
function locateAddress(...addresses) {
  const records = addresses.map((address) => ({ fields: { name: "바른학원", address } }));
  const [{ region }] = locateRecords(records, REGIONS);
  return region && `${region.sigungu} ${region.dong}`;
}

describe("locateRecords", () => {
  it.each([
    ["a numbered 가", "전라북도 전주시 덕진구 배움로 1 (송천동1가)", "전주시 덕진구 송천동1가"],
    ["a dong that starts with another", "경기도 파주시 배움로 1 (목동동)", "파주시 목동동"],
    ["the 읍 of a road address", "경기도 파주시 문산읍 배움로 1", "파주시 문산읍"],
    ["a 면 that became an 읍", "경기도 파주시 문산면 배움로 1", "파주시 문산읍"],
    ["the 구 that an address omits", "경기도 부천시 배움로 1 (중동)", "부천시 원미구 중동"],
    ["a renamed district", "인천광역시 동구 배움로 1 (송림동)", "제물포구 송림동"],
  ])("resolves %s", (_description, address, expected) => {
    expect(locateAddress(address)).toBe(expected);
  });

  it("does not parse a building wing as a dong", () => {
    expect(locateAddress("경기도 파주시 배움로 1 (상가동)")).toBeNull();
  });

  it("copies a missing dong from the nearest building on the road", () => {
    const neighbors = ["경기도 파주시 배움로 2 (목동)", "경기도 파주시 배움로 98 (목동동)"];

    expect(locateAddress("경기도 파주시 배움로 90", ...neighbors)).toBe("파주시 목동동");
  });

  it("copies the dong of a side street from its main road", () => {
    const neighbor = "경기도 파주시 배움로 98 (목동동)";

    expect(locateAddress("경기도 파주시 배움로96번길 3", neighbor)).toBe("파주시 목동동");
  });

  it("keeps the dong that an address names when its neighbor is in another", () => {
    const neighbor = "인천광역시 동구 배움로 5 (송림동)";

    expect(locateAddress("인천광역시 동구 배움로 1 (금곡동)", neighbor)).toBe("제물포구 금곡동");
  });

  it("ignores a road of the same name in another city", () => {
    expect(locateAddress("경기도 파주시 배움로 1", "경기도 부천시 배움로 1 (중동)")).toBeNull();
  });

  it("resolves a dong name that two districts share from other addresses of the former district", () => {
    const neighbor = "인천광역시 동구 샘터로 5 (송림동)";

    expect(locateAddress("인천광역시 동구 배움로 1 (금곡동)", neighbor)).toBe("제물포구 금곡동");
  });
});
