import { getSessionPeriod } from "../classes/sessionRules.ts";
import type { LinkedStudent } from "./notifications.ts";
import type { Student } from "./recordQueries.ts";
import type { AttendanceEvent } from "./schemas.ts";
import type { AttendanceStatus, StudentSession } from "./sessionSchemas.ts";
import type { SessionRecord } from "./statusRules.ts";

interface SessionAttendance extends SessionRecord {
  status: AttendanceStatus;
}

export interface StudentDay {
  date: string;
  events: AttendanceEvent[];
  attendances: SessionAttendance[];
}

export interface StudentAttendance extends Student {
  /** On the range's first day. */
  isActive: boolean;
  /** Withdrawn on the range's first day, or in a closed account. */
  hasLeft: boolean;
  /** Only the days with a session or an event. */
  days: StudentDay[];
}

/** One student at one class session. */
export interface Participant extends SessionAttendance {
  student: Student;
}

/** Removes the records from before the entry's current family was linked. */
export function limitToFamily(student: StudentAttendance): StudentAttendance {
  const { readableFrom } = student;
  if (readableFrom === null) return student;
  const days = student.days.map(({ date, events, attendances }) => ({
    date,
    events: events.filter(({ at }) => at >= readableFrom),
    attendances: attendances
      .filter(({ classSession }) => getSessionPeriod(classSession).endsAt > new Date(readableFrom))
      .map(({ report, ...attendance }) => ({
        ...attendance,
        report: report && report.reportedAt >= readableFrom ? report : null,
      })),
  }));
  return { ...student, days: days.filter((day) => day.events.length + day.attendances.length > 0) };
}

export function listParticipants(students: StudentAttendance[]): Participant[] {
  return students.flatMap((student) =>
    student.days.flatMap((day) =>
      day.attendances.map((attendance) => ({ student, ...attendance })),
    ),
  );
}

export function createStudentSession({
  classSession,
  status,
  report,
}: SessionAttendance): StudentSession {
  return { status, report, ...classSession };
}

/** The response fields of a student's day. */
export function describeDay(day: StudentDay | undefined) {
  return {
    classSessions: day?.attendances.map(createStudentSession) ?? [],
    events: day?.events ?? [],
  };
}

export function findLinkedStudent({
  child,
  academyId,
  academyName,
}: Student): LinkedStudent | null {
  return child && { ...child, academyId, academyName };
}
