import { appendToGroup, groupItems } from "../../../collections.ts";
import type { ClassSession, DateRange } from "../classes/schemas.ts";
import { getSessionPeriod } from "../classes/sessionRules.ts";
import type { SessionRoster } from "../classes/sessionService.ts";
import { getStatusOn, isActiveOn } from "../rosterEntries/isActiveOn.ts";
import { findArrival, hasEarlierRollCallVisit } from "./arrivalRules.ts";
import { isCheckIn } from "./checkInRules.ts";
import type { SessionKey, StudentRow } from "./recordQueries.ts";
import type { AttendanceEvent } from "./schemas.ts";
import { getAttendanceStatus, type SessionRecord } from "./statusRules.ts";
import type { StudentAttendance, StudentDay } from "./studentDays.ts";

function findSessionRecord<Row extends SessionKey>(rows: Row[], { id, date }: ClassSession) {
  const row = rows.find((other) => other.classSessionId === id && other.date === date);
  if (!row) return null;
  const { classSessionId: _id, date: _date, ...record } = row;
  return record;
}

/**
 * An academy that starts with the app enters its existing students with today's date. So a mark
 * counts even before the enrollment date, and a roll call offers a class that has only such students.
 */
function listParticipantIds(
  { classSession, rosterEntryIds, laterEntryIds }: SessionRoster,
  studentsById: Map<string, StudentRow>,
  offersLaterEntries: boolean,
) {
  if (offersLaterEntries && rosterEntryIds.length === 0) return laterEntryIds;
  const markedIds = laterEntryIds.filter((id) =>
    findSessionRecord(studentsById.get(id)?.marks ?? [], classSession),
  );
  return [...rosterEntryIds, ...markedIds];
}

/** Returns the sessions of each of `students`, by rosterEntryId. */
export function groupSessionsByStudent(
  rosters: SessionRoster[],
  students: StudentRow[],
  { now, isRollCall }: { now: Date; isRollCall: boolean },
): Map<string, ClassSession[]> {
  const studentsById = new Map(students.map((student) => [student.rosterEntryId, student]));
  const sessionsByEntryId = new Map<string, ClassSession[]>();
  for (const roster of rosters) {
    const isPast = getSessionPeriod(roster.classSession).endsAt <= now;
    for (const id of listParticipantIds(roster, studentsById, isRollCall && isPast)) {
      appendToGroup(sessionsByEntryId, id, roster.classSession);
    }
  }
  return sessionsByEntryId;
}

function findLastCheckInAt({ events, lastCheckInAt }: StudentRow, classSession: ClassSession) {
  const startTimeMs = getSessionPeriod(classSession).startsAt.getTime();
  const checkIn = events.findLast(
    (event) => isCheckIn(event) && Date.parse(event.at) < startTimeMs,
  );
  return checkIn?.at ?? lastCheckInAt;
}

function listStudentDays(row: StudentRow, classSessions: ClassSession[], now: Date): StudentDay[] {
  const sessionsByDate = groupItems(classSessions, ({ date }) => date);
  const eventsByDate = new Map<string, AttendanceEvent[]>();
  for (const { id, kind, at, source, distanceM, isCorrected, date } of row.events) {
    appendToGroup(eventsByDate, date, { id, kind, at, source, distanceM, isCorrected });
  }

  const dates = [...new Set([...sessionsByDate.keys(), ...eventsByDate.keys()])].sort();
  return dates.map((date) => {
    const events = eventsByDate.get(date) ?? [];
    const daySessions = sessionsByDate.get(date) ?? [];
    const attendances = daySessions.map((classSession) => {
      const record: SessionRecord = {
        classSession,
        mark: findSessionRecord(row.marks, classSession),
        report: findSessionRecord(row.reports, classSession),
        arrival: findArrival(classSession, daySessions, events),
        isMarkedEarlier: hasEarlierRollCallVisit(classSession, daySessions, events),
        lastCheckInAt: findLastCheckInAt(row, classSession),
      };
      return { status: getAttendanceStatus(record, now), ...record };
    });
    return { date, events, attendances };
  });
}

/** Derives the student's status at each of `classSessions` from the records in `row`. */
export function createStudentAttendance(
  row: StudentRow,
  classSessions: ClassSession[],
  { startDate }: DateRange,
  now: Date,
): StudentAttendance {
  return {
    rosterEntryId: row.rosterEntryId,
    studentName: row.studentName,
    accountId: row.accountId,
    academyId: row.academyId,
    academyName: row.academyName,
    subject: row.subject,
    child: row.child,
    readableFrom: row.readableFrom,
    isActive: isActiveOn(row, startDate),
    hasLeft: row.isAccountClosed || getStatusOn(row, startDate) === "withdrawn",
    days: listStudentDays(row, classSessions, now),
  };
}
