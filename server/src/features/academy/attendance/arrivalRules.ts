import { addMinutes } from "date-fns";
import type { ClassSession } from "../classes/schemas.ts";
import { getSessionPeriod } from "../classes/sessionRules.ts";
import type { AttendanceEvent } from "./schemas.ts";

/** A student who does not check out is assumed to stay through a break of at most this length. */
const MAX_BREAK_MINUTES = 60;
/** The time that a student can take to check out after a session. */
const DEPARTURE_DELAY_MINUTES = 10;

function getBreakLimit(classSession: ClassSession): Date {
  return addMinutes(getSessionPeriod(classSession).endsAt, MAX_BREAK_MINUTES);
}

/** Whether the sessions from `arrival` up to `classSession` follow each other without a long break. */
function isUninterrupted(
  arrival: AttendanceEvent,
  classSession: ClassSession,
  daySessions: ClassSession[],
) {
  const heldSessions = daySessions.filter(
    (other) =>
      other.state === "scheduled" &&
      other.start <= classSession.start &&
      getSessionPeriod(other).endsAt > new Date(arrival.at),
  );
  return heldSessions.every((other, index) => {
    const previous = heldSessions[index - 1];
    return !previous || getSessionPeriod(other).startsAt <= getBreakLimit(previous);
  });
}

/** Whether `arrival` was for a session before `classSession`. */
function isEarlierArrival(
  arrival: AttendanceEvent,
  classSession: ClassSession,
  daySessions: ClassSession[],
) {
  return daySessions.some(
    (other) =>
      other.start < classSession.start && getSessionPeriod(other).endsAt > new Date(arrival.at),
  );
}

/** Whether the student came for an earlier session, and left as `classSession` began. */
function isEarlierDeparture(
  departure: AttendanceEvent,
  arrival: AttendanceEvent,
  classSession: ClassSession,
  daySessions: ClassSession[],
) {
  const { startsAt } = getSessionPeriod(classSession);
  return (
    isEarlierArrival(arrival, classSession, daySessions) &&
    new Date(departure.at) <= addMinutes(startsAt, DEPARTURE_DELAY_MINUTES)
  );
}

function findVisitEvent(
  classSession: ClassSession,
  daySessions: ClassSession[],
  events: AttendanceEvent[],
): AttendanceEvent | null {
  if (classSession.isAllDay) return events[0] ?? null;

  const { startsAt, endsAt } = getSessionPeriod(classSession);
  const earlierCount = events.filter(({ at }) => Date.parse(at) <= startsAt.getTime()).length;
  const previous = events[earlierCount - 1];
  const laterEvents = events.slice(earlierCount);
  const [next] = laterEvents;
  if (previous?.kind === "in") {
    const hasStayed =
      next?.kind === "out"
        ? !isEarlierDeparture(next, previous, classSession, daySessions)
        : isUninterrupted(previous, classSession, daySessions);
    if (hasStayed) return previous;
  } else if (next?.kind === "out" && new Date(next.at) <= getBreakLimit(classSession)) {
    return next;
  }
  return laterEvents.find(({ kind, at }) => kind === "in" && new Date(at) < endsAt) ?? null;
}

/**
 * Returns the event that shows that the student was at `classSession`: an arrival, or the departure
 * of a student who did not check in. Both lists are the student's day, in order of time.
 */
export function findArrival(
  classSession: ClassSession,
  daySessions: ClassSession[],
  dayEvents: AttendanceEvent[],
): AttendanceEvent | null {
  // A roll call's event follows from a mark, which covers only its own session.
  const events = dayEvents.filter(({ source }) => source !== "rollCall");
  const event = findVisitEvent(classSession, daySessions, events);
  // A departure without a check-in can end a visit that another session's roll call recorded.
  const endsOtherVisit =
    event?.kind === "out" && findVisitEvent(classSession, daySessions, dayEvents) === null;
  return endsOtherVisit ? null : event;
}

/** Whether an earlier session's roll call recorded a visit that continues into `classSession`. */
export function hasEarlierRollCallVisit(
  classSession: ClassSession,
  daySessions: ClassSession[],
  dayEvents: AttendanceEvent[],
): boolean {
  if (!dayEvents.some(({ source }) => source === "rollCall")) return false;
  const event = findVisitEvent(classSession, daySessions, dayEvents);
  return event?.source === "rollCall" && isEarlierArrival(event, classSession, daySessions);
}
