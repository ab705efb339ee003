import type { Schemas } from "../../api/types";
import { isUnchecked } from "./rollCall";

type ChildDay = Schemas["ChildAttendanceDay"];

/** What to tell about a student's day: their latest event, or the server's status of a session. */
export type Presence =
  Schemas["AttendanceKind"] | Schemas["AttendanceStatus"] | "absenceReported" | "noClass";

/** A child whose absence a guardian has reported is not expected, so not missing either. */
export function getSessionPresence({ status, report }: Schemas["StudentSession"]): Presence {
  return isUnchecked(status) && report?.kind === "absent" ? "absenceReported" : status;
}

export function getOppositeKind(kind: Schemas["AttendanceKind"]): Schemas["AttendanceKind"] {
  return kind === "in" ? "out" : "in";
}

export function getNextKind(events: Schemas["AttendanceEvent"][]): Schemas["AttendanceKind"] {
  return getOppositeKind(events.at(-1)?.kind ?? "out");
}

/** What a guardian needs first. A departure outranks a later class, because the child is on the way. */
const PRESENCE_PRIORITY: Presence[] = [
  "notArrived",
  "in",
  "out",
  "upcoming",
  "absenceReported",
  "absent",
  "late",
  "present",
  "unrecorded",
  "excused",
  "cancelled",
  "closed",
  "noClass",
];

export interface ChildStatus {
  day: ChildDay;
  presence: Presence;
  /** Set when `presence` is a session's status. */
  classSession?: Schemas["StudentSession"];
}

function getLatestEventTime(day: ChildDay): string {
  return day.events.at(-1)?.at ?? "";
}

/** Lists each session's status at one academy, and the child's latest event if it was there. */
function listDayStatuses(day: ChildDay, latestEventTime: string | undefined): ChildStatus[] {
  const statuses = day.classSessions.map((classSession): ChildStatus => ({
    day,
    presence: getSessionPresence(classSession),
    classSession,
  }));
  const event = day.events.at(-1);
  // A child who appears only in the roll call never checks out, so "in" would last all night.
  const isCurrentEvent = event && event.at === latestEventTime && event.source !== "rollCall";
  if (isCurrentEvent) statuses.push({ day, presence: event.kind });
  return [...statuses, { day, presence: "noClass" }];
}

/** Returns the most relevant status of each child. */
export function listChildStatuses(childDays: ChildDay[]): ChildStatus[] {
  const childIds = new Set(childDays.map((day) => day.childId));
  return [...childIds].flatMap((childId) => {
    const days = childDays.filter((day) => day.childId === childId);
    const latestEventTime = days.map(getLatestEventTime).sort().at(-1);
    return days
      .flatMap((day) => listDayStatuses(day, latestEventTime))
      .sort(compareStatuses)
      .slice(0, 1);
  });
}

function compareStatuses(first: ChildStatus, second: ChildStatus): number {
  const getStart = ({ classSession }: ChildStatus) => classSession?.start ?? "";
  return (
    PRESENCE_PRIORITY.indexOf(first.presence) - PRESENCE_PRIORITY.indexOf(second.presence) ||
    getStart(first).localeCompare(getStart(second))
  );
}
