import type { DatabaseContext } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { lockRosterEntries } from "../rosterEntries/queries.ts";
import { lockCalendar } from "./calendarQueries.ts";
import { upsertVisitors } from "./changeQueries.ts";
import { isPastDate } from "./changeService.ts";
import {
  describeMakeUp,
  describeMakeUpCancellation,
  notifyScheduleChange,
} from "./notifications.ts";
import type { ClassSessionKey } from "./schemas.ts";
import { assertSessionHeld } from "./sessionRules.ts";
import { getClassSession } from "./sessionService.ts";

/** Adds students to one session as their make-up. Skips those whom the session already expects. */
export async function addVisitors(
  context: DatabaseContext,
  key: ClassSessionKey,
  requestedIds: string[],
) {
  const { db } = context;
  await lockCalendar(db, key.accountId);
  const { classSession, rosterEntryIds, visitorEntryIds } = await getClassSession(db, key);
  assertSessionHeld(classSession);
  const entries = await lockRosterEntries(db, key, requestedIds);
  if (entries.length < new Set(requestedIds).size)
    throw new ApiError("notFound", "rosterEntryIds has an id that is not in the account");

  const addedIds = entries.map(({ id }) => id).filter((id) => !rosterEntryIds.includes(id));
  await upsertVisitors(db, classSession, [...visitorEntryIds, ...addedIds]);
  const updated = await getClassSession(db, key);
  const inactiveId = addedIds.find((id) => !updated.rosterEntryIds.includes(id));
  if (inactiveId)
    throw new ApiError(
      "studentNotInClass",
      `rosterEntryId ${inactiveId} is not active on ${key.date}`,
    );

  if (isPastDate(context, key.date)) return;
  await notifyScheduleChange(context, addedIds, describeMakeUp(classSession));
}

export async function removeVisitors(
  context: DatabaseContext,
  key: ClassSessionKey,
  requestedIds: string[],
) {
  const { db } = context;
  await lockCalendar(db, key.accountId);
  const { classSession, visitorEntryIds } = await getClassSession(db, key);
  const removedIds = visitorEntryIds.filter((id) => requestedIds.includes(id));
  const remainingIds = visitorEntryIds.filter((id) => !requestedIds.includes(id));
  await upsertVisitors(db, classSession, remainingIds);

  if (isPastDate(context, key.date)) return;
  await notifyScheduleChange(context, removedIds, describeMakeUpCancellation(classSession));
}
