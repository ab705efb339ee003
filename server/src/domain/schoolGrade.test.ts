import { describe, expect, it } from "vitest";
import { getGradeOnDate, getSchoolYear } from "./schoolGrade.ts";

describe("getSchoolYear", () => {
  it.each([
    ["2027-02-28", 2026],
    ["2027-03-01", 2027],
  ])("maps %s to %i", (date, expected) => {
    expect(getSchoolYear(date)).toBe(expected);
  });
});

describe("getGradeOnDate", () => {
  it.each([
    ["elementary3", "2027-02-28", "elementary3"],
    ["elementary3", "2027-03-01", "elementary4"],
    ["elementary6", "2027-03-01", "middle1"],
    ["middle2", "2029-03-01", "high2"],
    ["elementary1", "2024-12-31", "preschool"],
    ["preschool", "2027-02-28", "preschool"],
    ["adult", "2030-03-01", "adult"],
  ] as const)("maps %s of 2026 on %s to %s", (grade, date, expected) => {
    expect(getGradeOnDate(grade, 2026, date)).toEqual({
      grade: expected,
      needsConfirmation: false,
    });
  });

  it("keeps preschool in a new school year and requests confirmation", () => {
    expect(getGradeOnDate("preschool", 2026, "2027-03-01")).toEqual({
      grade: "preschool",
      needsConfirmation: true,
    });
  });

  it("advances high3 to adult and requests confirmation", () => {
    expect(getGradeOnDate("high3", 2026, "2027-03-01")).toEqual({
      grade: "adult",
      needsConfirmation: true,
    });
  });
});
