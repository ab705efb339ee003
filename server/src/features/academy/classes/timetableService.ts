import { isDeepStrictEqual } from "node:util";
import type { DatabaseContext } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import {
  formatSeoulDate,
  formatSeoulTime,
  getWeekday,
  shiftDate,
} from "../../../time/seoulTime.ts";
import { getDayRange } from "./dateRanges.ts";
import { listClassSessions } from "./sessionService.ts";
import {
  endClassRecords,
  listLatestSlots,
  markClassDeleted,
  replaceSlots,
  upsertClass,
} from "./timetableQueries.ts";
import type { ClassEdit, ClassSlot } from "./timetableSchemas.ts";

/** Today, or tomorrow when the change would alter or add a session that has already started. */
async function getEarliestChangeDate(
  { db, clock }: DatabaseContext,
  classId: string,
  newSlots: ClassSlot[],
) {
  const today = formatSeoulDate(clock.now());
  const rosters = await listClassSessions(db, { classIds: [classId] }, getDayRange(today));
  const hasStarted = [
    ...rosters.map(({ classSession }) => classSession),
    ...newSlots.filter(({ weekday }) => weekday === getWeekday(today)),
  ].some(({ start }) => start <= formatSeoulTime(clock.now()));
  return hasStarted ? shiftDate(today, 1) : today;
}

function getSlotKeys(slots: ClassSlot[]): Set<string> {
  return new Set(slots.map(({ weekday, start, end }) => `${weekday} ${start} ${end}`));
}

/**
 * On the day when a class is entered, its timetable also describes the past, because the class may
 * be older than the academy's use of the app. A later edit never changes the past.
 */
export async function saveTimetable(context: DatabaseContext, accountId: string, edit: ClassEdit) {
  const { db, clock } = context;
  const { id, slots, fromDate } = edit;
  const today = formatSeoulDate(clock.now());
  const storedClass = await upsertClass(db, accountId, edit, today);
  if (!storedClass) throw new ApiError("notFound", `classId ${id} is not in the account`);
  if (storedClass.createdOn === today) return replaceSlots(db, id, slots, fromDate ?? "-infinity");

  const latestSlots = await listLatestSlots(db, id);
  if (!fromDate && isDeepStrictEqual(getSlotKeys(latestSlots), getSlotKeys(slots))) return;
  const earliestDate = await getEarliestChangeDate(context, id, slots);
  await replaceSlots(db, id, slots, fromDate && fromDate > earliestDate ? fromDate : earliestDate);
}

/** The class's past sessions and their attendance stay. */
export async function deleteClass(context: DatabaseContext, accountId: string, classId: string) {
  const { db, clock } = context;
  if (!(await markClassDeleted(db, accountId, classId, clock.now()))) return;
  const fromDate = await getEarliestChangeDate(context, classId, []);
  await replaceSlots(db, classId, [], fromDate);
  await endClassRecords(db, classId, fromDate);
}
