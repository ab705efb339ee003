import { describe, expect, it } from "vitest";
import { isRegularCourse } from "./regularCourse.ts";

describe("isRegularCourse", () => {
  it.each([
    "중등 수학",
    "첼로(1개월)",
    "수채화(재료비 포함)",
    "수채화 재료비 별도",
    "초등 수학 정규반 (보강 포함)",
    "기초/주3회/교재비5000원",
    "토론캠프(일90분*주1회*4.2주)",
  ])("accepts %s", (name) => {
    expect(isRegularCourse({ name, monthlyFeeKRW: 200_000 })).toBe(true);
  });

  it.each([
    "겨울 특강",
    "원데이 클래스",
    "체험수업",
    "트라이얼",
    "1주체험 중등수학",
    "고등영어(체험판)",
    "초중등레벨테스트",
    "중등 보강",
    "자매할인",
    "교재비",
    "첼로(고급3개월)",
    "회화 12주 과정",
    "소묘(90분*1일*1주)",
  ])("rejects %s", (name) => {
    expect(isRegularCourse({ name, monthlyFeeKRW: 200_000 })).toBe(false);
  });

  it.each([
    [30_000, false],
    [30_001, true],
    [3_000_000, true],
    [3_000_001, false],
  ])("for a fee of %i KRW returns %s", (monthlyFeeKRW, expected) => {
    expect(isRegularCourse({ name: "수학", monthlyFeeKRW })).toBe(expected);
  });
});
