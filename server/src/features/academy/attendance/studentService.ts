import { appendToGroup, groupItems, splitIntoBatches } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { ClassSession, DateRange } from "../classes/schemas.ts";
import { getSessionPeriod } from "../classes/sessionRules.ts";
import { listClassSessions, type SessionRoster } from "../classes/sessionService.ts";
import { findArrival, hasEarlierRollCallVisit } from "./arrivalRules.ts";
import { isCheckIn } from "./checkInRules.ts";
import {
  listEvents,
  listMarks,
  listReports,
  listStudents,
  type DayKey,
  type Student,
  type StudentScope,
} from "./recordQueries.ts";
import type { AttendanceEvent } from "./schemas.ts";
import { getAttendanceStatus, type SessionRecord } from "./statusRules.ts";
import { limitToFamily, type StudentAttendance } from "./studentDays.ts";

/** Each batch has its own query for events, so other requests run between the batches. */
const STUDENTS_PER_BATCH = 100;

/** Both maps are keyed by createRecordKey. */
async function getRecordMaps(db: Database, rosterEntryIds: string[], range: DateRange) {
  const marks = await listMarks(db, rosterEntryIds, range);
  const reports = await listReports(db, rosterEntryIds, range);
  return {
    marks: new Map(
      marks.map(({ rosterEntryId, date, classSessionId: id, ...mark }) => [
        createRecordKey(rosterEntryId, { id, date }),
        mark,
      ]),
    ),
    reports: new Map(
      reports.map(({ rosterEntryId, date, classSessionId: id, ...report }) => [
        createRecordKey(rosterEntryId, { id, date }),
        report,
      ]),
    ),
  };
}

type RecordMaps = Awaited<ReturnType<typeof getRecordMaps>>;

function createRecordKey(rosterEntryId: string, { id, date }: Pick<ClassSession, "id" | "date">) {
  return `${rosterEntryId} ${date} ${id}`;
}

/**
 * An academy that starts with the app enters its existing students with today's date. So a mark
 * counts even before the enrollment date, and a roll call offers a class that has only such students.
 */
function listParticipantIds(
  roster: SessionRoster,
  records: RecordMaps,
  offersLaterEntries: boolean,
) {
  const { classSession, rosterEntryIds, laterEntryIds } = roster;
  if (offersLaterEntries && rosterEntryIds.length === 0) return laterEntryIds;
  const markedIds = laterEntryIds.filter((id) =>
    records.marks.has(createRecordKey(id, classSession)),
  );
  return [...rosterEntryIds, ...markedIds];
}

function createAttendance(
  student: Student,
  classSessions: ClassSession[],
  { eventRows, ...records }: RecordMaps & { eventRows: (DayKey & AttendanceEvent)[] },
  now: Date,
): StudentAttendance {
  const checkIns = eventRows.filter(isCheckIn);
  const sessionsByDate = groupItems(classSessions, ({ date }) => date);
  const eventsByDate = new Map<string, AttendanceEvent[]>();
  for (const { id, kind, at, source, distanceM, isCorrected, date } of eventRows) {
    appendToGroup(eventsByDate, date, { id, kind, at, source, distanceM, isCorrected });
  }

  const dates = [...new Set([...sessionsByDate.keys(), ...eventsByDate.keys()])].sort();
  const days = dates.map((date) => {
    const events = eventsByDate.get(date) ?? [];
    const daySessions = sessionsByDate.get(date) ?? [];
    const attendances = daySessions.map((classSession) => {
      const key = createRecordKey(student.rosterEntryId, classSession);
      const startsAt = getSessionPeriod(classSession).startsAt.toISOString();
      const record: SessionRecord = {
        classSession,
        mark: records.marks.get(key) ?? null,
        report: records.reports.get(key) ?? null,
        arrival: findArrival(classSession, daySessions, events),
        isMarkedEarlier: hasEarlierRollCallVisit(classSession, daySessions, events),
        lastCheckInAt: checkIns.findLast(({ at }) => at < startsAt)?.at ?? student.lastCheckInAt,
      };
      return { ...record, status: getAttendanceStatus(record, now) };
    });
    return { date, events, attendances };
  });
  return { ...student, days };
}

/** Returns each student's sessions, statuses and events. A family gets only what it may read. */
export async function listStudentAttendance(
  { db, clock }: DatabaseContext,
  scope: StudentScope,
  range: DateRange,
  { isRollCall = false } = {},
): Promise<StudentAttendance[]> {
  const students = await listStudents(db, scope, range);
  if (students.length === 0) return [];
  const now = clock.now();
  const rosterEntryIds = students.map(({ rosterEntryId }) => rosterEntryId);
  const records = await getRecordMaps(db, rosterEntryIds, range);

  const sessionsByEntryId = new Map<string, ClassSession[]>();
  for (const roster of await listClassSessions(db, { rosterEntryIds }, range)) {
    const isPast = getSessionPeriod(roster.classSession).endsAt <= now;
    for (const id of listParticipantIds(roster, records, isRollCall && isPast)) {
      appendToGroup(sessionsByEntryId, id, roster.classSession);
    }
  }

  const attendances: StudentAttendance[] = [];
  for (const batch of splitIntoBatches(students, STUDENTS_PER_BATCH)) {
    const events = await listEvents(
      db,
      batch.map(({ rosterEntryId }) => rosterEntryId),
      range,
    );
    const eventsByEntryId = groupItems(events, ({ rosterEntryId }) => rosterEntryId);
    for (const student of batch) {
      const classSessions = sessionsByEntryId.get(student.rosterEntryId) ?? [];
      const eventRows = eventsByEntryId.get(student.rosterEntryId) ?? [];
      attendances.push(createAttendance(student, classSessions, { ...records, eventRows }, now));
    }
  }
  const isFamilyView = "childIds" in scope || ("accountId" in scope && scope.isFamilyView === true);
  return isFamilyView ? attendances.map(limitToFamily) : attendances;
}
