import {
  buildAttendanceEvent,
  buildChildDay,
  buildStudentSession,
} from "../../test/factories/attendance";
import { findLastRecord, findNextClass, formatAlarmSummary } from "./childAlarm";

it.each([
  { ageSeconds: 60, stoppedAt: null, expected: /Still sounding$/ },
  { ageSeconds: 300, stoppedAt: null, expected: /No word that it stopped$/ },
  {
    ageSeconds: 300,
    stoppedAt: "2027-01-08T07:02:00Z",
    expected: /^4 min ago · Stopped at 4:02\sPM$/,
  },
])("summarizes an alarm as $expected after $ageSeconds s", ({ expected, ...alarm }) => {
  expect(formatAlarmSummary({ ...alarm, startedAt: "2027-01-08T07:01:00Z" })).toMatch(expected);
});

it("finds the last record across academies", () => {
  const days = [
    buildChildDay({ academyName: "Math", events: [buildAttendanceEvent("out", "15:40")] }),
    buildChildDay({ academyName: "Piano", events: [buildAttendanceEvent("out", "14:00")] }),
  ];

  expect(findLastRecord(days).academyName).toBe("Math");
});

describe("a class from 16:00 to 18:00", () => {
  const buildDays = (status) => [
    buildChildDay({ classSessions: [buildStudentSession({ status })] }),
  ];

  it.each([
    ["15:00", "upcoming"],
    ["16:30", "notArrived"],
  ])("is the next class at %s with the status %s", (time, status) => {
    expect(findNextClass(buildDays(status), time).start).toBe("16:00");
  });

  it.each([
    ["16:30", "present"],
    ["18:00", "unrecorded"],
    ["15:00", "closed"],
  ])("is not the next class at %s with the status %s", (time, status) => {
    expect(findNextClass(buildDays(status), time)).toBeUndefined();
  });
});

describe("a planned class from 14:00 to 15:00", () => {
  const planned = { childId: "child", label: "Piano", start: "14:00", end: "15:00" };

  it("is the next class at an academy that is not linked", () => {
    expect(findNextClass([], "14:30", [planned])).toEqual({ start: "14:00", academyName: "Piano" });
  });

  it("is not the next class after it ends", () => {
    expect(findNextClass([], "15:00", [planned])).toBeUndefined();
  });

  it("is ignored when its academy reports the day", () => {
    const day = buildChildDay({ classSessions: [] });

    expect(
      findNextClass([day], "14:30", [{ ...planned, academyId: day.academyId }]),
    ).toBeUndefined();
  });
});
