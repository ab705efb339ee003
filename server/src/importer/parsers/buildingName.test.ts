import { describe, expect, it } from "vitest";
import { findBuildingName } from "./buildingName.ts";

describe("findBuildingName", () => {
  it.each([
    ["3층 (대치동, 배움빌딩)", "배움빌딩"],
    ["(송천동2가/ 배움마을 2단지)", "배움마을 2단지"],
    ["(상일동, 배움파크 (A상가))", "배움파크"],
    ["(송도동, 배움시티 304동 201호)", "배움시티"],
    ["배움프라자 401호 (동패동)", "배움프라자"],
    ["3층 (대치동)", null],
    ["(대치동, 2층)", null],
    ["(만성동, 제2종근린생활시설)", null],
    ["(대치동, 상가동)", null],
  ])("reads %s as %s", (addressText, expected) => {
    expect(findBuildingName(addressText)).toBe(expected);
  });
});
