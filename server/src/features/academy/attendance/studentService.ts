import { setImmediate } from "node:timers/promises";
import { splitIntoBatches } from "../../../collections.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { DateRange } from "../classes/schemas.ts";
import { listStudentClassSessions } from "../classes/sessionService.ts";
import { createStudentAttendance, groupSessionsByStudent } from "./attendanceRules.ts";
import { listStudents, type StudentScope } from "./recordQueries.ts";
import { limitToFamily, type StudentAttendance } from "./studentDays.ts";

const STUDENTS_PER_BATCH = 100;

/** Returns each student's sessions, statuses and events. A family gets only what it may read. */
export async function listStudentAttendance(
  { db, clock }: DatabaseContext,
  scope: StudentScope,
  range: DateRange,
  { isRollCall = false } = {},
): Promise<StudentAttendance[]> {
  if ("rosterEntryIds" in scope && scope.rosterEntryIds?.length === 0) return [];
  const now = clock.now();
  const students = await listStudents(db, scope, range);
  const rosters = await listStudentClassSessions(db, students, range);
  const sessionsByEntryId = groupSessionsByStudent(rosters, students, { now, isRollCall });

  const attendances: StudentAttendance[] = [];
  for (const batch of splitIntoBatches(students, STUDENTS_PER_BATCH)) {
    // Lets other requests run between the batches of a large roster.
    await setImmediate();
    for (const student of batch) {
      const classSessions = sessionsByEntryId.get(student.rosterEntryId) ?? [];
      attendances.push(createStudentAttendance(student, classSessions, range, now));
    }
  }
  const isFamilyView = "childIds" in scope || ("accountId" in scope && scope.isFamilyView === true);
  return isFamilyView ? attendances.map(limitToFamily) : attendances;
}
