import type { Schemas } from "../../src/api/types";

const AFTERNOON_CLASS = { name: "중1 정규반", start: "16:00", end: "18:00" };

/** Builds a scan at `time` (HH:mm) in Seoul. */
export function buildAttendanceEvent(
  kind: Schemas["AttendanceKind"],
  time: string,
): Schemas["AttendanceEvent"] {
  const at = new Date(`2027-01-08T${time}+09:00`).toISOString();
  return { id: `${kind}-${time}`, kind, at, distanceM: 12, isCorrected: false };
}

export function buildChildDay(
  overrides: Partial<Schemas["ChildAttendanceDay"]> = {},
): Schemas["ChildAttendanceDay"] {
  return {
    childId: "child",
    childName: "지우",
    academyId: "academy",
    academyName: "한걸음수학학원",
    subject: "math",
    classes: [AFTERNOON_CLASS],
    events: [],
    isClosed: false,
    isExcused: false,
    isTracked: true,
    ...overrides,
  };
}

export function buildBookEntry(
  overrides: Partial<Schemas["AttendanceBookEntry"]> = {},
): Schemas["AttendanceBookEntry"] {
  const name = overrides.name ?? "김지우";
  return {
    id: `entry-${name}`,
    name,
    isScheduled: true,
    classes: [AFTERNOON_CLASS],
    events: [],
    isExcused: false,
    isTracked: true,
    ...overrides,
  };
}
