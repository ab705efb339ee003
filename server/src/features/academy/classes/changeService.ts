import type { Database } from "../../../db/query.ts";
import type { DatabaseContext } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { getDayRow, lockCalendar } from "./calendarQueries.ts";
import { insertMakeUp, upsertCancellation, upsertMove } from "./changeQueries.ts";
import { getDayRange } from "./dateRanges.ts";
import {
  describeCancellation,
  describeMakeUp,
  describeMove,
  notifyScheduleChange,
} from "./notifications.ts";
import type {
  Cancellation,
  ClassSession,
  ClassSessionKey,
  MakeUp,
  SessionMove,
} from "./schemas.ts";
import { isDayClosed } from "./sessionRules.ts";
import { getClassSession, listClassSessions } from "./sessionService.ts";

async function isClosedOn(db: Database, accountId: string, date: string): Promise<boolean> {
  return isDayClosed(await getDayRow(db, accountId, date));
}

/** A change to an earlier day corrects the records, and notifies nobody. */
export function isPastDate({ clock }: DatabaseContext, date: string): boolean {
  return date < formatSeoulDate(clock.now());
}

/** With `isCancelled` false, it also reopens a session on a closed day. */
export async function setSessionCancelled(
  context: DatabaseContext,
  key: ClassSessionKey,
  cancellation: Cancellation,
) {
  const { db } = context;
  const { isCancelled, note } = cancellation;
  await lockCalendar(db, key.accountId);
  const { classSession, rosterEntryIds } = await getClassSession(db, key);
  if (classSession.state === (isCancelled ? "cancelled" : "scheduled")) return;

  const isReopened = await isClosedOn(db, key.accountId, key.date);
  await upsertCancellation(db, classSession, { ...cancellation, isReopened });
  if (isPastDate(context, key.date)) return;
  await notifyScheduleChange(
    context,
    rosterEntryIds,
    describeCancellation(classSession, isCancelled),
    note,
  );
}

export async function moveSession(
  context: DatabaseContext,
  key: ClassSessionKey,
  move: SessionMove,
) {
  const { db } = context;
  await lockCalendar(db, key.accountId);
  const { classSession, rosterEntryIds } = await getClassSession(db, key);
  const { date, start, end, kind } = classSession;
  if (date === move.date && start === move.start && end === move.end) return;

  await upsertMove(db, classSession, {
    ...move,
    originalDate: kind === "regular" ? date : classSession.originalDate,
    isReopened: await isClosedOn(db, key.accountId, move.date),
  });
  if (isPastDate(context, date) && isPastDate(context, move.date)) return;
  const moved = await getClassSession(db, { ...key, date: move.date });
  const affectedIds = [...rosterEntryIds, ...moved.rosterEntryIds];
  await notifyScheduleChange(context, affectedIds, describeMove(classSession, move), move.note);
}

/** Whether the class holds another session at the same time for all of `rosterEntryIds`. */
async function isDuplicateSession(
  db: Database,
  classSession: ClassSession,
  rosterEntryIds: string[],
) {
  const { id, classId, date, start, end } = classSession;
  const daySessions = await listClassSessions(db, { classIds: [classId] }, getDayRange(date));
  return daySessions.some(
    ({ classSession: other, rosterEntryIds: otherEntryIds }) =>
      other.id !== id &&
      other.state === "scheduled" &&
      other.start === start &&
      other.end === end &&
      rosterEntryIds.every((rosterEntryId) => otherEntryIds.includes(rosterEntryId)),
  );
}

export async function addMakeUpSession(
  context: DatabaseContext,
  scope: AccountScope,
  makeUp: MakeUp,
) {
  const { db } = context;
  const { date, classId, note } = makeUp;
  await lockCalendar(db, scope.accountId);
  const isReopened = await isClosedOn(db, scope.accountId, date);
  const inserted = await insertMakeUp(db, scope.accountId, { ...makeUp, isReopened });
  if (!inserted) throw new ApiError("notFound", `classId ${classId} is not in the account`);

  const { classSession, rosterEntryIds } = await getClassSession(db, {
    ...scope,
    ...inserted,
    date,
  });
  const missingId = makeUp.rosterEntryIds?.find((id) => !rosterEntryIds.includes(id));
  if (missingId) {
    throw new ApiError(
      "studentNotInClass",
      `rosterEntryId ${missingId} is not in classId ${classId} on ${date}`,
    );
  }
  if (await isDuplicateSession(db, classSession, rosterEntryIds)) {
    throw new ApiError(
      "classSessionExists",
      `classId ${classId} has a session on ${date} at ${makeUp.start}`,
    );
  }
  if (isPastDate(context, date)) return;
  await notifyScheduleChange(context, rosterEntryIds, describeMakeUp(classSession), note);
}
