import { describe, expect, it } from "vitest";
import { findAcademySubjects, findSubjects } from "./subjects.ts";

describe("findSubjects", () => {
  it.each([
    ["바른수학학원", ["math"]],
    ["바른국어학원", ["korean"]],
    ["바른중국어학원", ["foreignLanguage"]],
    ["하이영수학원", ["english", "math"]],
    ["바른국영수학원", ["korean", "english", "math"]],
    ["중등 영,수,과", ["english", "math", "science"]],
    ["김영수음악학원", ["music"]],
    ["수리논술", ["math"]],
    ["여섯줄기타교습소", ["music"]],
  ])("reads %s as %j", (text, expected) => {
    expect(findSubjects(text)).toEqual(expected);
  });

  it.each(["바른재수학원", "바른단과학원", "바른외국어학원", "바른독서실", "바른문화학원"])(
    "finds no subject inside %s",
    (text) => {
      expect(findSubjects(text)).toEqual([]);
    },
  );
});

describe("findAcademySubjects", () => {
  it("prefers the name to the category", () => {
    expect(findAcademySubjects({ name: "바른수학학원", category: "미술" })).toEqual(["math"]);
  });

  it("uses the category when the name states no subject", () => {
    expect(findAcademySubjects({ name: "도레미학원", category: "음악" })).toEqual(["music"]);
  });

  it("assumes English for a language school that names no language", () => {
    expect(findAcademySubjects({ name: "바른어학원" })).toEqual(["english"]);
  });

  it("leaves a general cram school's subjects unknown", () => {
    expect(findAcademySubjects({ name: "바른학원", category: "보습·논술" })).toEqual([]);
  });

  it("classifies an unlisted subject as other", () => {
    expect(findAcademySubjects({ name: "바른학원", category: "바둑" })).toEqual(["other"]);
  });
});
