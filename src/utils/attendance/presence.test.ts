import {
  buildAbsenceReport,
  buildAttendanceEvent,
  buildChildDay,
  buildStudentSession,
} from "../../../test/factories/attendance";
import { listChildStatuses } from "./presence";

const AFTERNOON_VISIT = [buildAttendanceEvent("in", "15:58"), buildAttendanceEvent("out", "18:02")];

describe("listChildStatuses", () => {
  it.each([
    ["upcoming", "out"],
    ["notArrived", "notArrived"],
  ])("after a departure, with an evening session that is %s, reports %s", (status, presence) => {
    const days = [
      buildChildDay({ events: AFTERNOON_VISIT }),
      buildChildDay({ classSessions: [buildStudentSession({ start: "19:00", status })] }),
    ];

    expect(listChildStatuses(days)).toMatchObject([{ presence }]);
  });

  it("ignores a missed departure once the child has scanned at another academy", () => {
    const days = [
      buildChildDay({ academyId: "first", events: [buildAttendanceEvent("in", "13:00")] }),
      buildChildDay({ academyId: "second", events: AFTERNOON_VISIT }),
    ];

    expect(listChildStatuses(days)).toMatchObject([{ day: { academyId: "second" } }]);
  });

  it("reports a missing arrival although the child has not scanned out of another academy", () => {
    const days = [
      buildChildDay({ academyId: "first", events: [buildAttendanceEvent("in", "13:00")] }),
      buildChildDay({ classSessions: [buildStudentSession({ status: "notArrived" })] }),
    ];

    expect(listChildStatuses(days)).toMatchObject([{ presence: "notArrived" }]);
  });

  it.each([
    ["notArrived", "absent", "absenceReported"],
    ["notArrived", "late", "notArrived"],
    ["present", "absent", "present"],
  ])("for status %s and a report of kind %s returns %s", (status, kind, presence) => {
    const classSession = buildStudentSession({ status, report: { ...buildAbsenceReport(), kind } });

    const statuses = listChildStatuses([buildChildDay({ classSessions: [classSession] })]);

    expect(statuses).toMatchObject([{ presence }]);
  });

  it("prefers an academy with a class to one without", () => {
    const days = [buildChildDay({ classSessions: [] }), buildChildDay()];

    expect(listChildStatuses(days)).toMatchObject([{ presence: "upcoming" }]);
  });
});
