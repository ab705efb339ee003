import { describe, expect, it } from "vitest";
import type { ReportFigures } from "../schemas.ts";
import { findUnsupportedNumbers } from "./findUnsupportedNumbers.ts";

const FIGURES: ReportFigures = {
  attendance: {
    scheduledCount: 8,
    attendedCount: 6,
    absentCount: 2,
    extraVisitCount: 0,
    ratePercent: 75,
  },
  subjects: [{ subject: "math", scoreCount: 2, average: 82.5, change: -4 }],
};

describe("findUnsupportedNumbers", () => {
  it.each([
    "8회 중 6회 출석해 75%예요.",
    "The average was 82.5, down 4.0.",
    "부족한 점을 열심히 채웠어요.",
    "Attendance was often noted by everyone.",
  ])("accepts %s", (text) => {
    expect(findUnsupportedNumbers(text, FIGURES)).toEqual([]);
  });

  it.each([
    ["평균은 83점이에요.", "83"],
    ["The average was 82.", "82"],
    ["출석률은 １００％예요.", "100"],
    ["They solved 2,000 problems.", "2,000"],
    ["They attended seven classes.", "seven"],
    ["일곱 번 출석했어요.", "일곱 번"],
    ["구십오 점을 받았어요.", "구십오 점"],
  ])("reports the number in %s", (text, expectedNumber) => {
    expect(findUnsupportedNumbers(text, FIGURES)).toEqual([expectedNumber]);
  });
});
