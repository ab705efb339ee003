import { describe, expect, it } from "vitest";
import { findCourseGradeBands, findGradeBands } from "./gradeBands.ts";

describe("findGradeBands", () => {
  it.each([
    ["유초등 미술", ["preschool", "elementary"]],
    ["초등고학년", ["elementary"]],
    ["초등중국어", ["elementary"]],
    ["초중고 영어", ["elementary", "middle", "high"]],
    ["중·고등 논술", ["middle", "high"]],
    ["중2 수학", ["middle"]],
    ["수능 국어", ["high"]],
    ["성인 취미반", ["adult"]],
  ])("reads %s as %j", (text, expected) => {
    expect(findGradeBands(text)).toEqual(expected);
  });

  it.each(["초급", "초중급", "중,고급반", "기초1", "포유아카데미", "실용외국어(유아/초·중·고)"])(
    "finds no grade band in %s",
    (text) => {
      expect(findGradeBands(text)).toEqual([]);
    },
  );
});

describe("findCourseGradeBands", () => {
  it.each([
    ["영어(초)1", ["elementary"]],
    ["영어중A", ["middle"]],
    ["고 영어", ["high"]],
    ["영어(초, 중)", ["elementary", "middle"]],
    ["영어(초고)", ["elementary"]],
    ["초등영어(중)", ["elementary"]],
    ["영어(기초)", []],
    ["영어(초,중,고급)", []],
    ["국영수 중 택1", []],
  ])("reads %s as %j", (courseName, expected) => {
    expect(findCourseGradeBands(courseName, ["english"])).toEqual(expected);
  });

  it("reads a lone initial of a music course as a level", () => {
    expect(findCourseGradeBands("피아노(중)", ["music"])).toEqual([]);
  });
});
