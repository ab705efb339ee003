import { describe, expect, it } from "vitest";
import { calculateSubjectFigures } from "./subjectFigures.ts";

const buildGrade = (date: string, score: number | null, max = 100) => ({
  subject: "math" as const,
  date,
  score,
  max,
});

describe("calculateSubjectFigures", () => {
  it("averages scores with different maximums on a scale of 100", () => {
    const grades = [buildGrade("2027-01-04", 18, 20), buildGrade("2027-01-31", 75)];

    expect(calculateSubjectFigures(grades, "2027-01")).toEqual([
      { subject: "math", scoreCount: 2, average: 82.5, change: null },
    ]);
  });

  it("compares January with the December before it", () => {
    const grades = [buildGrade("2026-12-31", 80.3), buildGrade("2027-01-01", 80.1)];

    expect(calculateSubjectFigures(grades, "2027-01")).toMatchObject([{ change: -0.2 }]);
  });

  it("counts a score of 0", () => {
    const grades = [buildGrade("2027-01-04", 0), buildGrade("2027-01-05", 100)];

    expect(calculateSubjectFigures(grades, "2027-01")).toMatchObject([{ average: 50 }]);
  });

  it("omits a subject that has only a comment", () => {
    expect(calculateSubjectFigures([buildGrade("2027-01-04", null)], "2027-01")).toEqual([]);
  });
});
