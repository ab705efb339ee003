import { buildAttendanceEvent, buildChildDay } from "../../../test/factories/attendance";
import { getPresence, listChildStatuses } from "./presence";

const EVENING_CLASS = { name: "Grammar", start: "19:00", end: "20:30" };
const AFTERNOON_VISIT = [buildAttendanceEvent("in", "15:58"), buildAttendanceEvent("out", "18:02")];

describe("getPresence", () => {
  it.each([
    ["15:59", {}, "upcoming"],
    ["16:00", {}, "late"],
    ["18:00", {}, "absent"],
    ["18:00", { isTracked: false }, "untracked"],
    ["17:00", { isClosed: true }, "closed"],
    ["17:00", { isExcused: true }, "excused"],
    ["17:00", { classes: [] }, "noClass"],
  ])("at %s with %j returns %s for a class from 16:00 to 18:00", (time, overrides, expected) => {
    expect(getPresence(buildChildDay(overrides), time)).toBe(expected);
  });
});

describe("listChildStatuses", () => {
  it.each([
    ["18:30", "out"],
    ["19:10", "late"],
  ])("at %s reports %s between two academies", (time, presence) => {
    const days = [
      buildChildDay({ events: AFTERNOON_VISIT }),
      buildChildDay({ classes: [EVENING_CLASS] }),
    ];

    expect(listChildStatuses(days, time)).toMatchObject([{ presence }]);
  });

  it("ignores a missed departure once the child has scanned at another academy", () => {
    const days = [
      buildChildDay({ academyId: "first", events: [buildAttendanceEvent("in", "13:00")] }),
      buildChildDay({ academyId: "second", events: AFTERNOON_VISIT }),
    ];

    expect(listChildStatuses(days, "18:30")).toMatchObject([{ day: { academyId: "second" } }]);
  });

  it("prefers an academy with a class to one without", () => {
    const days = [buildChildDay({ classes: [] }), buildChildDay()];

    expect(listChildStatuses(days, "09:00")).toMatchObject([{ presence: "upcoming" }]);
  });
});
