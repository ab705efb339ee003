import type { Schemas } from "../../api/types";

type ChildDay = Schemas["ChildAttendanceDay"];
type StudentDay = Pick<ChildDay, "classes" | "events" | "isExcused" | "isClosed" | "isTracked">;

/** A student's state at one academy on one day. */
export type Presence =
  "in" | "out" | "closed" | "excused" | "upcoming" | "late" | "absent" | "untracked" | "noClass";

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
  if (!day.isTracked) return "untracked";
  return day.classes.some(({ end }) => time < end) ? "late" : "absent";
}

/** What a guardian needs first. A departure outranks a later class, because the child is on the way. */
const PRESENCE_PRIORITY: Presence[] = [
  "in",
  "late",
  "out",
  "upcoming",
  "absent",
  "untracked",
  "excused",
  "closed",
  "noClass",
];

export interface ChildStatus {
  day: ChildDay;
  presence: Presence;
}

function getLatestEventTime(day: ChildDay): string {
  return day.events.at(-1)?.at ?? "";
}

/** Returns the most relevant academy of each child. */
export function listChildStatuses(childDays: ChildDay[], time: string): ChildStatus[] {
  const childIds = new Set(childDays.map((day) => day.childId));
  return [...childIds].flatMap((childId) => {
    const days = childDays.filter((day) => day.childId === childId);
    const latestEventTime = days.map(getLatestEventTime).sort().at(-1);
    return days
      .filter((day) => day.events.length === 0 || getLatestEventTime(day) === latestEventTime)
      .map((day) => ({ day, presence: getPresence(day, time) }))
      .sort(compareStatuses)
      .slice(0, 1);
  });
}

function compareStatuses(first: ChildStatus, second: ChildStatus): number {
  const getStart = ({ day }: ChildStatus) => day.classes[0]?.start ?? "";
  return (
    PRESENCE_PRIORITY.indexOf(first.presence) - PRESENCE_PRIORITY.indexOf(second.presence) ||
    getStart(first).localeCompare(getStart(second))
  );
}
