import { isEqual, isSameMinute } from "date-fns";
import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { PairedStudent } from "../../identity/sessions/queries.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { getAttendanceDate, parseAttendanceTime } from "./attendanceDate.ts";
import {
  deleteEvent,
  findAcademyEventForUpdate,
  findEntryForUpdate,
  findOwnScanForUpdate,
  insertManualEvent,
  updateEvent,
  type EventFields,
  type StoredEvent,
} from "./eventQueries.ts";
import { notifyEventCorrected, notifyEventDeleted, notifyEventRecorded } from "./notifications.ts";
import { isScanCorrectable } from "./scanRules.ts";
import type { AttendanceKind, BookEntryKey, EventInput, EventKey } from "./schemas.ts";

/** A phone's clock can be this far ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 120_000;

/** An entry for an earlier day is not pushed, because the push would read as an arrival now. */
export async function addManualEvent(context: Context, key: BookEntryKey, input: EventInput) {
  const now = context.clock.now();
  const event = { kind: input.kind, at: resolveEventTime(key.date, input.time, now) };
  const { linkedStudent } = await lockEntry(context.db, key, event.at);

  const isInserted = await insertManualEvent(context.db, key, event);
  if (isInserted && linkedStudent && key.date === getAttendanceDate(now)) {
    await notifyEventRecorded(context, linkedStudent, event);
  }
}

export async function correctEvent(context: Context, key: EventKey, input: EventInput) {
  const event = await lockEvent(context.db, key);
  const requestedAt = resolveEventTime(event.date, input.time, context.clock.now());
  const at = isSameMinute(requestedAt, event.at) ? new Date(event.at) : requestedAt;
  await applyCorrection(context, event, { kind: input.kind, at });
}

export async function correctOwnScan(
  context: Context,
  student: PairedStudent,
  { eventId, kind }: { eventId: string; kind: AttendanceKind },
) {
  const event = await findOwnScanForUpdate(context.db, student, eventId);
  if (!event) throw new ApiError("notFound", `student has no eventId ${eventId}`);
  if (event.kind !== kind && !isScanCorrectable(event, context.clock.now())) {
    throw new ApiError("scanNotCorrectable", `eventId ${eventId} is too old or already corrected`);
  }
  await applyCorrection(context, event, { kind, at: new Date(event.at) });
}

export async function removeEvent(context: Context, key: EventKey) {
  const event = await lockEvent(context.db, key);
  await deleteEvent(context.db, event.id);
  if (event.linkedStudent) await notifyEventDeleted(context, event.linkedStudent, event);
}

async function applyCorrection(context: Context, event: StoredEvent, fields: EventFields) {
  if (event.kind === fields.kind && isEqual(event.at, fields.at)) return;
  await updateEvent(context.db, event.id, fields);
  if (event.linkedStudent) await notifyEventCorrected(context, event.linkedStudent, fields);
}

/** The current minute resolves to `now`, so that the event sorts after a scan of that minute. */
function resolveEventTime(date: string, time: string, now: Date): Date {
  const at = parseAttendanceTime(date, time);
  if (date > getAttendanceDate(now) || at.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError("attendanceInFuture", `${date} ${time} is after ${now.toISOString()}`);
  }
  return at > now || isSameMinute(at, now) ? now : at;
}

async function lockEntry(db: Database, key: BookEntryKey, instant: Date) {
  const entry = await findEntryForUpdate(db, key, instant);
  if (entry) return entry;
  throw createRosterEntryNotFoundError(key);
}

async function lockEvent(db: Database, key: EventKey) {
  const event = await findAcademyEventForUpdate(db, key);
  if (event) return event;
  throw new ApiError("notFound", `eventId ${key.eventId} is not in the member's scope`);
}
