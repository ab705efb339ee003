import { addSeconds } from "date-fns";
import {
  formatSeoulDate,
  formatSeoulMonth,
  parseSeoulDateTime,
  shiftDate,
  shiftMonth,
} from "../../src/time/seoulTime.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { insertRow, insertRows, type FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_CLASSES } from "./directoryFeatured.ts";
import { SAMPLE_ENROLLED_MONTH_COUNT, SAMPLE_ROSTER } from "./roster.ts";
import { SeededRandom } from "./SeededRandom.ts";

type SampleClass = (typeof SAMPLE_CLASSES)[number];
type SampleStudent = (typeof SAMPLE_ROSTER)[number];

interface Lesson {
  date: string;
  sampleClass: SampleClass;
  student: SampleStudent;
}

/** The public holidays that have a fixed date, as MM-DD. */
const HOLIDAYS = new Set(["01-01", "03-01", "05-05", "06-06", "08-15", "10-03", "10-09", "12-25"]);
const ATTENDANCE_PROBABILITY = 0.92;
const EXCUSE_PROBABILITY = 0.4;

function listDates(firstDate: string, lastDate: string): string[] {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}

function listLessons(date: string): Lesson[] {
  const weekday = new Date(date).getUTCDay();
  const classes = SAMPLE_CLASSES.filter(({ weekdays }) => weekdays.some((day) => day === weekday));
  return classes.flatMap((sampleClass) =>
    SAMPLE_ROSTER.filter(({ classId }) => classId === sampleClass.id).map((student) => ({
      date,
      sampleClass,
      student,
    })),
  );
}

/** The director enters the events of a student who has no linked family. */
function buildVisitEvents({ date, sampleClass, student }: Lesson, random: SeededRandom) {
  const arrivedAt = addSeconds(
    parseSeoulDateTime(date, sampleClass.startTime),
    random.getInteger(-840, 180),
  );
  const leftAt = addSeconds(
    parseSeoulDateTime(date, sampleClass.endTime),
    random.getInteger(60, 600),
  );
  return [
    { kind: "in", at: arrivedAt },
    { kind: "out", at: leftAt },
  ].map((event) => ({
    ...event,
    rosterEntryId: student.id,
    distanceM: student.childId ? random.getInteger(3, 45) : null,
    accepted: true,
  }));
}

/** Follows the timetable up to the current instant, so that today has no event in the future. */
export async function loadSampleAttendance({ db, clock }: FactoryContext): Promise<void> {
  const random = new SeededRandom(46);
  const now = clock.now();
  const firstDate = `${shiftMonth(formatSeoulMonth(now), -SAMPLE_ENROLLED_MONTH_COUNT)}-01`;
  const dates = listDates(firstDate, formatSeoulDate(now));
  const closedDates = dates.filter((date) => HOLIDAYS.has(date.slice(5)));
  const lessons = dates.filter((date) => !closedDates.includes(date)).flatMap(listLessons);

  const events = [];
  const excusedAbsences = [];
  for (const lesson of lessons) {
    if (random.getBoolean(ATTENDANCE_PROBABILITY)) {
      events.push(...buildVisitEvents(lesson, random).filter(({ at }) => at <= now));
    } else if (random.getBoolean(EXCUSE_PROBABILITY)) {
      excusedAbsences.push({ rosterEntryId: lesson.student.id, date: lesson.date });
    }
  }

  const { accountId } = await getAcademyOwner({ db, clock }, SAMPLE_ACADEMY_ID);
  await insertRow(db, "entrance_codes", { accountId, issuedAt: parseSeoulDateTime(firstDate) });
  await insertRows(
    db,
    "closure_days",
    closedDates.map((date) => ({ accountId, date })),
  );
  await insertRows(db, "excused_absences", excusedAbsences);
  await insertRows(
    db,
    "attendance_events",
    events.map((event) => ({ ...event, accountId })),
  );
}
