import { addMinutes, subHours } from "date-fns";
import type { ClassSession } from "../classes/schemas.ts";
import { getSessionPeriod } from "../classes/sessionRules.ts";
import type { AttendanceEvent } from "./schemas.ts";
import type { AbsenceReport, AttendanceStatus, MarkStatus } from "./sessionSchemas.ts";

const LATE_AFTER_MINUTES = 10;
export const CHECK_IN_LOOKBACK_DAYS = 30;

/** What is known about one student at one class session. */
export interface SessionRecord {
  classSession: ClassSession;
  mark: { status: MarkStatus; markedByName: string | null } | null;
  report: AbsenceReport | null;
  /** The event that shows that the student was there: see findArrival. */
  arrival: AttendanceEvent | null;
  /** The student was marked present at an earlier session, and has not left. */
  isMarkedEarlier: boolean;
  /** The student's latest scan or kiosk entry before the session. */
  lastCheckInAt: string | null;
}

function isLate({ classSession, report }: SessionRecord, arrival: AttendanceEvent): boolean {
  if (classSession.isAllDay || arrival.kind === "out" || report?.decision === "excused")
    return false;
  return (
    new Date(arrival.at) > addMinutes(getSessionPeriod(classSession).startsAt, LATE_AFTER_MINUTES)
  );
}

/** The only rule for a student's status. Every list, rate, report and alert uses it. */
export function getAttendanceStatus(record: SessionRecord, now: Date): AttendanceStatus {
  const { classSession, mark, report, arrival, lastCheckInAt } = record;
  if (classSession.state !== "scheduled") return classSession.state;
  if (mark) return mark.status;
  if (arrival) return isLate(record, arrival) ? "late" : "present";

  const absenceDecision = report?.kind === "absent" ? report.decision : null;
  if (absenceDecision === "excused") return "excused";

  const { startsAt, endsAt } = getSessionPeriod(classSession);
  if (now < startsAt) return "upcoming";
  if (absenceDecision === "unexcused") return "absent";

  const checksInNormally =
    lastCheckInAt !== null &&
    new Date(lastCheckInAt) >= subHours(startsAt, CHECK_IN_LOOKBACK_DAYS * 24);
  if (!checksInNormally || record.isMarkedEarlier) return "unrecorded";
  return now < endsAt ? "notArrived" : "absent";
}

export function isAttended(status: AttendanceStatus): boolean {
  return status === "present" || status === "late";
}
