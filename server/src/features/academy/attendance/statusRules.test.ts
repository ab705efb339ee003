import { describe, expect, it } from "vitest";
import { findArrival } from "./arrivalRules.ts";
import { getAttendanceStatus } from "./statusRules.ts";

const DATE = "2027-01-08";

const createInstant = (time) => new Date(`${DATE}T${time}+09:00`);
const buildSession = (start, end) => ({ date: DATE, start, end, state: "scheduled" });

/** Parses "in 15:55, out 18:05". */
function buildEvents(text) {
  return text.split(", ").map((item) => {
    const [kind, time] = item.split(" ");
    return { kind, at: createInstant(time).toISOString(), source: "scan" };
  });
}

function getStatus(time, overrides) {
  const record = {
    classSession: buildSession("16:00", "18:00"),
    mark: null,
    report: null,
    arrival: null,
    lastCheckInAt: null,
  };
  return getAttendanceStatus({ ...record, ...overrides }, createInstant(time));
}

describe("a session from 16:00 to 18:00", () => {
  const RECENT = { lastCheckInAt: "2026-12-09T07:00:00.000Z" };

  it.each([
    ["upcoming", "before it starts", "15:59", RECENT],
    ["notArrived", "while it runs", "17:59", RECENT],
    ["absent", "30 days after a check-in", "18:00", RECENT],
    [
      "unrecorded",
      "over 30 days after a check-in",
      "18:00",
      { lastCheckInAt: "2026-12-09T06:59:00.000Z" },
    ],
    ["unrecorded", "without any check-in", "18:00", {}],
    ["present", "for an arrival at 16:10", "18:00", { arrival: buildEvents("in 16:10")[0] }],
    ["late", "for an arrival at 16:11", "18:00", { arrival: buildEvents("in 16:11")[0] }],
    [
      "absent",
      "for a mark against an arrival",
      "18:00",
      { arrival: buildEvents("in 15:55")[0], mark: { status: "absent" } },
    ],
    [
      "excused",
      "for an excused absence",
      "15:00",
      { report: { kind: "absent", decision: "excused" } },
    ],
    [
      "absent",
      "for an unexcused absence",
      "18:00",
      { report: { kind: "absent", decision: "unexcused" } },
    ],
    [
      "present",
      "for an excused late arrival",
      "18:00",
      { arrival: buildEvents("in 16:30")[0], report: { kind: "late", decision: "excused" } },
    ],
  ])("is %s %s", (expected, _condition, time, overrides) => {
    expect(getStatus(time, overrides)).toBe(expected);
  });
});

describe("a second session after one from 14:00 to 15:00", () => {
  it.each([
    ["16:00", "in 13:55, out 15:20", false],
    ["16:00", "in 13:55, out 15:20, in 15:58", true],
    ["15:00", "in 13:55, out 15:03", false],
    ["15:10", "in 13:55", true],
    ["19:00", "in 13:55", false],
    ["19:00", "in 13:55, out 21:05", true],
    ["19:00", "in 13:55, out 15:05, out 21:05", true],
    ["19:00", "in 21:00", false],
  ])("from %s with %s is attended: %s", (start, events, isAttended) => {
    const daySessions = [buildSession("14:00", "15:00"), buildSession(start, "21:00")];

    expect(findArrival(daySessions[1], daySessions, buildEvents(events)) !== null).toBe(isAttended);
  });
});
