import { buildCourse } from "../../../test/factories/academies";
import { compareWithAverage, filterCourses, parseHours } from "./courses";

describe("parseHours", () => {
  it.each([
    ["16", 16],
    [" 16.5 ", 16.5],
    ["16,5", 16.5],
    ["16.", 16],
    [".5", 0.5],
    ["１６", 16],
    ["16시간", 16],
    ["16시간 30분", 16.5],
    ["16 Hours", 16],
  ])("reads %j as %d hours", (text, expectedHours) => {
    expect(parseHours(text)).toBe(expectedHours);
  });

  it.each(["", "0", "-4", "745", "1,000", "1e2", "16.5.1", "주 2회"])("rejects %j", (text) => {
    expect(parseHours(text)).toBeNull();
  });
});

describe("compareWithAverage", () => {
  it.each([
    [86_000, "lower", 14],
    [96_000, "similar", 4],
    [105_000, "higher", 5],
  ])("classifies %d against 100,000 as %s", (amountKRW, position, percent) => {
    expect(compareWithAverage(amountKRW, 100_000)).toEqual({ position, percent });
  });
});

describe("filterCourses", () => {
  it("ignores spaces and letter case", () => {
    const course = buildCourse({ name: "중등 수학 A" });

    expect(filterCourses([buildCourse({ name: "영어" }), course], "수학a")).toEqual([course]);
  });

  it("lists the selected course first", () => {
    const [otherCourse, selectedCourse] = [buildCourse(), buildCourse()];

    expect(filterCourses([otherCourse, selectedCourse], "", selectedCourse.id)).toEqual([
      selectedCourse,
      otherCourse,
    ]);
  });

  it("lists regular courses first", () => {
    const [specialCourse, regularCourse] = [buildCourse({ isRegular: false }), buildCourse()];

    expect(filterCourses([specialCourse, regularCourse], "")).toEqual([
      regularCourse,
      specialCourse,
    ]);
  });
});
