import { createScanningFamily, scheduleClass } from "../dev/factories/attendance.ts";
import { listAttendanceMonths } from "../src/features/academy/attendance/monthService.ts";
import type { MarkEdit } from "../src/features/academy/attendance/sessionSchemas.ts";
import { getDayRange, getMonthRange } from "../src/features/academy/classes/dateRanges.ts";
import { listSessionRows } from "../src/features/academy/classes/sessionQueries.ts";
import { listClassSessions } from "../src/features/academy/classes/sessionService.ts";
import type { TestApi } from "./testApi.ts";

type FamilyOverrides = NonNullable<Parameters<typeof createScanningFamily>[1]>;

/** Creates a linked student whose class meets on Mondays and Fridays from 16:00 to 18:00. */
export async function createClassFamily(
  api: TestApi,
  rosterEntry: FamilyOverrides["rosterEntry"] = {},
) {
  const family = await createScanningFamily(api, { rosterEntry });
  const { classId } = await scheduleClass(api, family.entryKey, { weekdays: [1, 5] });
  const academyPath = `/academies/${family.academy.id}`;
  const scope = { rosterEntryIds: [family.rosterEntry.id] };

  /** Returns "class-sessions/{date}/{classSessionId}" for the student's first session on `date`. */
  async function getSessionSuffix(date: string) {
    const [row] = await listSessionRows(api.db, scope, getDayRange(date));
    if (!row) throw new Error(`student has no class session on ${date}`);
    return `class-sessions/${date}/${row.id}`;
  }

  /** Returns "DD HH:mm" for each session of `month` at which the student is expected. */
  async function listHeldSessions(month: string) {
    const range = getMonthRange(month);
    const classIds = (await listSessionRows(api.db, scope, range)).map((row) => row.classId);
    return (await listClassSessions(api.db, { classIds }, range))
      .filter(({ classSession }) => classSession.state === "scheduled")
      .filter(({ rosterEntryIds }) => rosterEntryIds.includes(family.rosterEntry.id))
      .map(({ classSession }) => `${classSession.date.slice(8)} ${classSession.start}`);
  }

  async function markStudent(
    date: string,
    status: MarkEdit["status"],
    rosterEntryId = family.rosterEntry.id,
  ) {
    const path = `${academyPath}/${await getSessionSuffix(date)}/roll-call`;
    return api
      .as(family.director)
      .patch(path)
      .send({ marks: [{ rosterEntryId, status }] });
  }

  async function getMonth(month: string) {
    const [attendance] = await listAttendanceMonths(api, scope, month);
    return attendance;
  }

  async function listStatuses(date: string) {
    const day = (await getMonth(date.slice(0, 7)))?.days.find((other) => other.date === date);
    return day?.classSessions.map(({ status }) => status);
  }

  return {
    ...family,
    markStudent,
    getMonth,
    listStatuses,
    classId,
    academyPath,
    asDirector: api.as(family.director),
    getSessionSuffix,
    getSessionPath: async (date: string) => `${academyPath}/${await getSessionSuffix(date)}`,
    listHeldSessions,
  };
}
