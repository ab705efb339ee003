import type { DatabaseContext } from "../../../dependencies.ts";
import { createRosterEntryNotFoundError } from "../rosterEntries/errors.ts";
import { confirmArrival, findLatestEvent, insertCheckIn, type CheckIn } from "./checkInQueries.ts";
import { getNextScanKind, isArrivalConfirmation, isDuplicateCheckIn } from "./checkInRules.ts";
import { findEntryForUpdate } from "./eventQueries.ts";
import { notifyEventRecorded } from "./notifications.ts";
import { attendanceEventSchema, type AttendanceEvent } from "./schemas.ts";

interface CheckInResult {
  event: AttendanceEvent;
  /** The check-in was ignored, and `event` is the earlier one. */
  isDuplicate: boolean;
  /** The user whose scan created `event`. */
  studentUserId: string | null;
}

/**
 * Records a student's own arrival or departure, from any source, and notifies the guardians. Call it
 * inside a transaction, for a student whom the caller has identified as active.
 */
export async function recordCheckIn(
  context: DatabaseContext,
  checkIn: CheckIn,
): Promise<CheckInResult> {
  const { db } = context;
  const now = context.clock.now();
  const entry = await findEntryForUpdate(db, { ...checkIn, classIds: null }, now);
  if (!entry) throw createRosterEntryNotFoundError(checkIn);

  const latest = await findLatestEvent(db, checkIn.rosterEntryId, now);
  if (latest && isDuplicateCheckIn(latest, now)) {
    const event = attendanceEventSchema.parse(latest);
    return { event, isDuplicate: true, studentUserId: latest.studentUserId };
  }
  if (latest && isArrivalConfirmation(latest, now)) {
    const event = await confirmArrival(db, latest.id, checkIn, now);
    return { event, isDuplicate: false, studentUserId: null };
  }

  const kind = getNextScanKind(latest, now);
  const event = await insertCheckIn(db, checkIn, { kind, at: now, accepted: true });
  if (entry.linkedStudent) await notifyEventRecorded(context, entry.linkedStudent, event);
  return { event, isDuplicate: false, studentUserId: checkIn.studentUserId ?? null };
}
