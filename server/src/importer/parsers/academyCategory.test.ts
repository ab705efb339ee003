import { describe, expect, it } from "vitest";
import { findAcademyCategory } from "./academyCategory.ts";

describe("findAcademyCategory", () => {
  it.each([
    [{ name: "바른스터디센터", realm: "독서실" }, "studyHall"],
    [{ name: "바른전기학원", realm: "직업기술" }, "adultVocational"],
    [{ name: "바른학원", realm: "기타(대)", category: "이·미용" }, "adultVocational"],
    [{ name: "바른공무원학원", realm: "종합(대)" }, "adultVocational"],
    [{ name: "바른코딩학원", realm: "직업기술" }, null],
    [{ name: "뷰티풀수학학원", realm: "입시.검정 및 보습" }, null],
  ])("classifies %j as %s", (description, expected) => {
    expect(findAcademyCategory(description)).toBe(expected);
  });
});
