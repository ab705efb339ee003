import { addSeconds, subHours } from "date-fns";
import { getAttendanceDate } from "../../src/features/academy/attendance/attendanceDate.ts";
import type { ClassSession } from "../../src/features/academy/classes/schemas.ts";
import { getSessionPeriod } from "../../src/features/academy/classes/sessionRules.ts";
import { listClassSessions } from "../../src/features/academy/classes/sessionService.ts";
import {
  formatSeoulMonth,
  parseSeoulDateTime,
  shiftDate,
  shiftMonth,
} from "../../src/time/seoulTime.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { insertRow, insertRows, type FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_CHILD_ID } from "./accounts.ts";
import { insertSampleCalendar } from "./calendar.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_INSTRUCTOR_CLASS_IDS, SAMPLE_STAFF } from "./members.ts";
import { SAMPLE_ENROLLED_MONTH_COUNT, SAMPLE_ROSTER } from "./roster.ts";
import { SeededRandom } from "./SeededRandom.ts";

type SampleStudent = (typeof SAMPLE_ROSTER)[number];

interface Lesson {
  classSession: ClassSession;
  student: SampleStudent;
}

const ATTENDANCE_PROBABILITY = 0.92;
/** Lower, so that the sample parent's calendar shows more than one status. */
const SAMPLE_CHILD_ATTENDANCE_PROBABILITY = 0.8;
const LATE_PROBABILITY = 0.08;
const EXCUSE_PROBABILITY = 0.4;

/** Every seventh student, and so one of each class, appears only in the roll call. */
function checksIn(student: SampleStudent): boolean {
  return SAMPLE_ROSTER.indexOf(student) % 7 !== 6;
}

/** The sample child attends all of the last week's classes, so that the parent has recent alerts. */
function getAttendanceProbability({ classSession, student }: Lesson, yesterday: string): number {
  if (student.childId !== SAMPLE_CHILD_ID) return ATTENDANCE_PROBABILITY;
  return classSession.date > shiftDate(yesterday, -7) ? 1 : SAMPLE_CHILD_ATTENDANCE_PROBABILITY;
}

function getRecordKey({ classSession, student }: Lesson) {
  return { rosterEntryId: student.id, date: classSession.date, classSessionId: classSession.id };
}

function buildVisitEvents({ classSession, student }: Lesson, random: SeededRandom) {
  const { startsAt, endsAt } = getSessionPeriod(classSession);
  const delaySeconds = random.getBoolean(LATE_PROBABILITY)
    ? random.getInteger(660, 1320)
    : random.getInteger(-840, 180);
  return [
    { kind: "in", at: addSeconds(startsAt, delaySeconds) },
    { kind: "out", at: addSeconds(endsAt, random.getInteger(60, 600)) },
  ].map((event) => ({
    ...event,
    rosterEntryId: student.id,
    source: student.childId ? "scan" : "kiosk",
    distanceM: student.childId ? random.getInteger(3, 45) : null,
    accepted: true,
  }));
}

/** Yesterday's roll is not taken, so that the home screen has an unrecorded session. */
function buildRecords(lessons: Lesson[], now: Date) {
  const random = new SeededRandom(46);
  const yesterday = shiftDate(getAttendanceDate(now), -1);
  const events = [];
  const marks = [];
  for (const lesson of lessons) {
    const hasAttended = random.getBoolean(getAttendanceProbability(lesson, yesterday));
    if (hasAttended && checksIn(lesson.student)) {
      events.push(...buildVisitEvents(lesson, random).filter(({ at }) => at <= now));
    } else if (lesson.classSession.date < yesterday) {
      const absenceStatus = random.getBoolean(EXCUSE_PROBABILITY) ? "excused" : "absent";
      const status = hasAttended ? "present" : absenceStatus;
      marks.push({ ...getRecordKey(lesson), status, markedByUserId: SAMPLE_STAFF.manager.id });
    }
  }
  return { events, marks };
}

function buildAbsenceReports(lessons: Lesson[], now: Date) {
  const comingLessons = lessons.filter(
    ({ classSession, student }) =>
      SAMPLE_INSTRUCTOR_CLASS_IDS.includes(classSession.classId) &&
      student.childId &&
      student.childId !== SAMPLE_CHILD_ID &&
      getSessionPeriod(classSession).startsAt > now,
  );
  return [
    { kind: "absent", reason: "sick", decision: "pending" },
    { kind: "late", reason: "school", decision: "pending" },
    { kind: "absent", reason: "family", decision: "excused" },
  ].flatMap((report, index) => {
    const lesson = comingLessons[index * 5];
    return lesson
      ? { ...getRecordKey(lesson), ...report, reportedAt: subHours(now, index + 1) }
      : [];
  });
}

/** Follows the timetable up to the current instant, so that today has no event in the future. */
export async function loadSampleAttendance(context: FactoryContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const owner = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  const { accountId } = owner;
  await insertSampleCalendar(context, accountId);

  const startDate = `${shiftMonth(formatSeoulMonth(now), -SAMPLE_ENROLLED_MONTH_COUNT)}-01`;
  const rosters = await listClassSessions(db, owner, {
    startDate,
    endDate: shiftDate(getAttendanceDate(now), 7),
  });
  const lessons = rosters
    .filter(({ classSession }) => classSession.state === "scheduled")
    .flatMap(({ classSession, rosterEntryIds }) =>
      SAMPLE_ROSTER.filter(({ id }) => rosterEntryIds.includes(id)).map((student) => ({
        classSession,
        student,
      })),
    );

  const { events, marks } = buildRecords(lessons, now);
  await insertRow(db, "entrance_codes", { accountId, issuedAt: parseSeoulDateTime(startDate) });
  await insertRows(db, "attendance_marks", marks);
  await insertRows(db, "absence_reports", buildAbsenceReports(lessons, now));
  await insertRows(
    db,
    "attendance_events",
    events.map((event) => ({ ...event, accountId })),
  );
}
