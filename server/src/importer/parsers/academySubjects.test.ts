import { describe, expect, it } from "vitest";
import { findAcademySubjects } from "./academySubjects.ts";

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

  it.each(["스터디케어학원", "바른주니어학원", "탑티어학원"])("finds no language in %s", (name) => {
    expect(findAcademySubjects({ name, category: "보습" })).toEqual([]);
  });

  it.each([
    [{ name: "하오차이나어학원", category: "실용외국어(유아/초·중·고)" }, ["foreignLanguage"]],
    [{ name: "예일어학원" }, ["english"]],
    [{ name: "바른수학캠브리지어학원" }, ["english", "math"]],
    [{ name: "눈높이러닝센터배움논술학원" }, ["korean", "english", "math"]],
    [{ name: "작은숲학원", realm: "국제화" }, ["english"]],
    [{ name: "생각하는황소배움학원", category: "보습" }, ["math"]],
    [{ name: "윤선생수학교습소", category: "보습" }, ["math"]],
    [{ name: "바른아트학원", realm: "예능(대)" }, ["art"]],
    [{ name: "바른제과제빵학원", realm: "종합(대)" }, ["other"]],
  ])("reads %j as %j", (description, expected) => {
    expect(findAcademySubjects(description)).toEqual(expected);
  });
});
