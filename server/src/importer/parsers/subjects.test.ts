import { describe, expect, it } from "vitest";
import { findSubjects } from "./subjects.ts";

describe("findSubjects", () => {
  it.each([
    ["바른수학학원", ["math"]],
    ["바른국어학원", ["korean"]],
    ["바른중국어학원", ["foreignLanguage"]],
    ["하이영수학원", ["english", "math"]],
    ["바른국영수학원", ["korean", "english", "math"]],
    ["중등 영,수,과", ["english", "math", "science"]],
    ["김영수음악학원", ["music"]],
    ["박하영수학학원", ["math"]],
    ["바른미국영어학원", ["english"]],
    ["바른영&수전문학원", ["english", "math"]],
    ["바른과학수학원", ["math", "science"]],
    ["바른수학원당캠퍼스학원", ["math"]],
    ["유치부 한글", ["korean"]],
    ["초등한자", ["other"]],
    ["수리논술", ["math"]],
    ["여섯줄기타교습소", ["music"]],
  ])("reads %s as %j", (text, expected) => {
    expect(findSubjects(text)).toEqual(expected);
  });

  it.each([
    "바른재수학원",
    "바른단과학원",
    "바른외국어학원",
    "바른독서실",
    "바른문화학원",
    "한국영재학원",
    "ITQ OA마스터(한글,파워포인트,엑셀)",
  ])("finds no subject inside %s", (text) => {
    expect(findSubjects(text)).toEqual([]);
  });
});
