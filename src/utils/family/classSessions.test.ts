import { buildEnrollment, buildSchedule } from "../../../test/factories/household";
import { findOverlaps, listClassSessions, listWeekDates } from "./classSessions";

const WEEK = listWeekDates("2027-01-10");

const buildMondayClass = (start, end, overrides = {}) =>
  buildEnrollment({ schedules: [buildSchedule([1], start, end)], ...overrides });

function buildLinkedSchedule(status = "scheduled") {
  const classSessions = [{ date: "2027-01-04", start: "16:30", end: "18:00", status }];
  return {
    childId: "child",
    academyId: "academy",
    academyName: "Linked",
    subject: "math",
    classSessions,
  };
}

describe("listClassSessions", () => {
  it("applies a changed schedule from its fromDate", () => {
    const schedules = [
      buildSchedule([1, 4], "16:00", "17:00"),
      { ...buildSchedule([2, 5], "16:00", "17:00"), fromDate: "2027-01-06" },
    ];

    const classSessions = listClassSessions([buildEnrollment({ schedules })], [], WEEK);

    expect(classSessions.map(({ date }) => date)).toEqual(["2027-01-04", "2027-01-08"]);
  });

  it("omits an ended enrollment", () => {
    const enrollment = buildMondayClass("16:00", "17:00", { endMonth: "2026-12" });

    expect(listClassSessions([enrollment], [], WEEK)).toEqual([]);
  });

  it("replaces typed times with a linked academy's sessions", () => {
    const enrollment = buildMondayClass("16:00", "17:00", { academyId: "academy" });

    expect(listClassSessions([enrollment], [buildLinkedSchedule()], WEEK)).toMatchObject([
      { start: "16:30", enrollmentId: enrollment.id },
    ]);
  });
});

describe("findOverlaps", () => {
  const listOverlaps = (enrollments, linkedSchedules = []) =>
    findOverlaps(
      listClassSessions(
        [buildMondayClass("16:00", "17:00"), ...enrollments],
        linkedSchedules,
        WEEK,
      ),
    );

  it("returns the shared minutes", () => {
    expect(listOverlaps([buildMondayClass("16:40", "18:00")])).toMatchObject([{ minuteCount: 20 }]);
  });

  it("ignores consecutive classes", () => {
    expect(listOverlaps([buildMondayClass("17:00", "18:00")])).toEqual([]);
  });

  it("ignores a sibling's class", () => {
    expect(listOverlaps([buildMondayClass("16:00", "17:00", { childId: "sibling" })])).toEqual([]);
  });

  it("ignores a cancelled session", () => {
    expect(listOverlaps([], [buildLinkedSchedule("cancelled")])).toEqual([]);
  });
});
