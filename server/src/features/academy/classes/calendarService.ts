import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import type { Language } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate, shiftDate } from "../../../time/seoulTime.ts";
import {
  deleteClosureDays,
  deleteOpenedHoliday,
  insertOpenedHoliday,
  listActiveEntryIds,
  listDayRows,
  lockCalendar,
  upsertClosureDays,
  type DayRow,
} from "./calendarQueries.ts";
import { clearReopenings } from "./changeQueries.ts";
import { getDayRange, getMonthRange } from "./dateRanges.ts";
import { findHolidayName, hasHolidayData, isPublicHoliday } from "./holidays.ts";
import { describeClosure, notifyScheduleChange } from "./notifications.ts";
import type { CalendarDay, Closure } from "./schemas.ts";
import { isDayClosed } from "./sessionRules.ts";
import { listClassSessions } from "./sessionService.ts";

const MAX_CLOSURE_DAY_COUNT = 92;

export function createCalendarDay(row: DayRow, language: Language): CalendarDay {
  const { date, closureNote } = row;
  const holidayName = findHolidayName(date)?.[language] ?? null;
  return { date, isClosed: isDayClosed(row), holidayName, closureNote };
}

export async function getAcademyCalendar(
  db: Database,
  scope: AccountScope,
  month: string,
  language: Language,
) {
  const range = getMonthRange(month);
  const rosters = await listClassSessions(db, scope, range);
  const dayRows = await listDayRows(db, scope.accountId, range);
  return {
    hasHolidayData: hasHolidayData(Number(month.slice(0, 4))),
    days: dayRows.map((row) => createCalendarDay(row, language)),
    classSessions: rosters.map(({ classSession }) => classSession),
  };
}

export async function setClosure(context: DatabaseContext, accountId: string, closure: Closure) {
  const { db } = context;
  if (closure.endDate >= shiftDate(closure.startDate, MAX_CLOSURE_DAY_COUNT)) {
    const detail = `${closure.startDate} to ${closure.endDate} exceeds ${MAX_CLOSURE_DAY_COUNT} days`;
    throw new ApiError("closureTooLong", detail);
  }
  await changeDays(context, accountId, closure, () =>
    closure.isClosed
      ? upsertClosureDays(db, accountId, closure)
      : deleteClosureDays(db, accountId, closure),
  );
}

export async function setHolidayOpen(
  context: DatabaseContext,
  accountId: string,
  { date, isOpen }: { date: string; isOpen: boolean },
) {
  const { db } = context;
  if (!isPublicHoliday(date)) throw new ApiError("notFound", `${date} is not a public holiday`);
  await changeDays(context, accountId, { ...getDayRange(date), isClosed: !isOpen, note: "" }, () =>
    isOpen ? insertOpenedHoliday(db, accountId, date) : deleteOpenedHoliday(db, accountId, date),
  );
}

/** Runs `storeChange`, and notifies the families of the days from today on that it opened or closed. */
async function changeDays(
  context: DatabaseContext,
  accountId: string,
  closure: Closure,
  storeChange: () => Promise<void>,
) {
  const { db, clock } = context;
  await lockCalendar(db, accountId);
  const hasTargetState = (day: DayRow) => isDayClosed(day) === closure.isClosed;
  const datesBefore = (await listDayRows(db, accountId, closure))
    .filter(hasTargetState)
    .map(({ date }) => date);
  await storeChange();
  const changedDates = (await listDayRows(db, accountId, closure))
    .filter((day) => hasTargetState(day) && !datesBefore.includes(day.date))
    .map(({ date }) => date);

  const rosters = await listClassSessions(db, { accountId, classIds: null }, closure);
  const changedSessions = rosters.filter(({ classSession }) =>
    changedDates.includes(classSession.date),
  );
  await clearReopenings(
    db,
    changedSessions.map(({ classSession }) => classSession.id),
  );

  const startDate = changedDates.find((date) => date >= formatSeoulDate(clock.now()));
  const endDate = changedDates.at(-1);
  if (!startDate || !endDate) return;
  const message = describeClosure({ startDate, endDate }, closure.isClosed);
  const rosterEntryIds = await listActiveEntryIds(db, accountId, { startDate, endDate });
  await notifyScheduleChange(context, rosterEntryIds, message, closure.note);
}
