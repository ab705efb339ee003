import { buildAttendanceEvent, buildChildDay } from "../../test/factories/attendance";
import { findLastRecord, findNextClass, formatAlarmSummary } from "./childAlarm";

it.each([
  { ageSeconds: 60, stoppedAt: null, expected: /Still sounding$/ },
  { ageSeconds: 300, stoppedAt: null, expected: /No word that it stopped$/ },
  { ageSeconds: 300, stoppedAt: "2027-01-08T07:02:00Z", expected: /Stopped at 4:02\sPM$/ },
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
  it.each([
    ["before it starts", "15:00", {}],
    ["while the child has not arrived", "16:30", {}],
  ])("is the next class %s", (_condition, time, overrides) => {
    expect(findNextClass([buildChildDay(overrides)], time).start).toBe("16:00");
  });

  it.each([
    ["after the child has arrived", "16:30", { events: [buildAttendanceEvent("in", "15:58")] }],
    ["after the child has left", "17:30", { events: [buildAttendanceEvent("out", "17:00")] }],
    ["after it has ended", "18:00", {}],
    ["on a closed day", "15:00", { isClosed: true }],
  ])("is not the next class %s", (_condition, time, overrides) => {
    expect(findNextClass([buildChildDay(overrides)], time)).toBeUndefined();
  });
});
