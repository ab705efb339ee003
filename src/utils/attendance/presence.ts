import type { Schemas } from "../../api/types";

type ChildDay = Schemas["ChildAttendanceDay"];
type StudentDay = Pick<ChildDay, "classes" | "events" | "isExcused" | "isClosed">;

/** A student's state at one academy on one day. */
export type Presence =
  "in" | "out" | "closed" | "excused" | "upcoming" | "late" | "absent" | "noClass";

export function getOppositeKind(kind: Schemas["AttendanceKind"]): Schemas["AttendanceKind"] {
  return kind === "in" ? "out" : "in";
}

export function getNextKind(events: Schemas["AttendanceEvent"][]): Schemas["AttendanceKind"] {
  return getOppositeKind(events.at(-1)?.kind ?? "out");
}

/** Returns the state of today's `day` at `time` (HH:mm). */
export function getPresence(day: StudentDay, time: string): Presence {
  const latestEvent = day.events.at(-1);
  const [firstClass] = day.classes;
  if (latestEvent) return latestEvent.kind;
  if (!firstClass) return "noClass";
  if (day.isClosed) return "closed";
  if (day.isExcused) return "excused";
  if (time < firstClass.start) return "upcoming";
  return day.classes.some(({ end }) => time < end) ? "late" : "absent";
}
