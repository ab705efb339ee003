import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatAddress, parseAddress } from "./address.ts";

describe("parseAddress", () => {
  it("finds the road and building number with any spacing", () => {
    const space = fc.constantFrom("", " ");
    const number = fc.integer({ min: 1, max: 2000 });
    const property = fc.property(space, number, space, number, (gap, branch, lastGap, building) => {
      const text = `경기도 구리시 배움로${gap}${branch}번길${lastGap}${building}, 2층`;
      expect(parseAddress(text).road).toEqual({
        name: `배움로${branch}번길`,
        buildingNumber: String(building),
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ["강원도 춘천시 배움로 1", "강원특별자치도", "춘천시"],
    ["광주광역시 북구 배움로 1", "전남광주통합특별시", "북구"],
    ["서울특별시마포구 배움로 1", "서울특별시", "마포구"],
    ["경기도 성남시 분당구 배움로 1", "경기도", "성남시 분당구"],
    ["세종특별자치시 배움로 1", "세종특별자치시", ""],
    ["충청남도 연기군 조치원읍 배움로 1", "세종특별자치시", ""],
    ["경상북도 군위군 군위읍 배움로 1", "대구광역시", "군위군"],
  ])("finds the current province and the district of %s", (text, sido, district) => {
    expect(parseAddress(text)).toMatchObject({ province: { sido }, district });
  });

  it.each(["", "1", "경기도"])("rejects %j", (text) => {
    expect(parseAddress(text)).toBeNull();
  });
});

describe("formatAddress", () => {
  it.each([
    ["배움로 12", ", 3층 (대치동,한빛상가)", "배움로 12, 3층 (대치동, 한빛상가)"],
    ["배움로 12 ()", "(대치동)", "배움로 12 (대치동)"],
    ["배움로 12", "", "배움로 12"],
    ["배움로 12 (대치동)", "(대치동)", "배움로 12 (대치동)"],
    ["배움로 12 (대치동)", "(대치동,한빛상가)", "배움로 12 (대치동, 한빛상가)"],
    ["배움로 12 (대치동,한빛상가)", "(대치동)", "배움로 12 (대치동, 한빛상가)"],
    ["배움로 12 (대치동,한빛상가)", "(대치동,한빛상가)", "배움로 12 (대치동, 한빛상가)"],
  ])("joins %j and %j", (roadAddress, detail, expected) => {
    expect(formatAddress(roadAddress, detail)).toBe(expected);
  });
});
