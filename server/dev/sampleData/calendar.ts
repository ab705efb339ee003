import { randomUUID } from "node:crypto";
import {
  upsertCancellation,
  upsertMove,
} from "../../src/features/academy/classes/changeQueries.ts";
import {
  insertOpenedHoliday,
  upsertClosureDays,
} from "../../src/features/academy/classes/calendarQueries.ts";
import { isPublicHoliday } from "../../src/features/academy/classes/holidays.ts";
import { listClassSessions } from "../../src/features/academy/classes/sessionService.ts";
import { formatSeoulDate, shiftDate } from "../../src/time/seoulTime.ts";
import { insertRow, type FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_CLASSES } from "./directoryFeatured.ts";

/** Adds one of each calendar change to the coming weeks, and keeps the last three days open. */
export async function insertSampleCalendar({ db, clock }: FactoryContext, accountId: string) {
  const today = formatSeoulDate(clock.now());
  for (const date of [shiftDate(today, -2), shiftDate(today, -1), today].filter(isPublicHoliday)) {
    await insertOpenedHoliday(db, accountId, date);
  }
  await upsertClosureDays(db, accountId, {
    startDate: shiftDate(today, 17),
    endDate: shiftDate(today, 19),
    isClosed: true,
    note: "학원 방학",
  });

  const range = { startDate: shiftDate(today, 7), endDate: shiftDate(today, 13) };
  const findSession = async (classId: string) =>
    (await listClassSessions(db, { classIds: [classId] }, range))[0]?.classSession;

  const cancelled = await findSession(SAMPLE_CLASSES[0].id);
  if (cancelled) {
    await upsertCancellation(db, cancelled, {
      isCancelled: true,
      isReopened: false,
      note: "선생님 연수",
    });
    await insertRow(db, "class_session_changes", {
      classSessionId: randomUUID(),
      classId: cancelled.classId,
      date: shiftDate(cancelled.date, 3),
      startTime: "14:00",
      endTime: "16:00",
      note: "휴강한 수업의 보강이에요.",
    });
  }
  const moved = await findSession(SAMPLE_CLASSES[1].id);
  if (moved) {
    const { date } = moved;
    await upsertMove(db, moved, {
      date,
      originalDate: date,
      start: "19:00",
      end: "21:00",
      isReopened: false,
      note: "학교 행사",
    });
  }
}
