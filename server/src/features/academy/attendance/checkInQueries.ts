import sql from "sql-template-tag";
import { queryOptionalRow, queryRow, type Database } from "../../../db/query.ts";
import { getAttendanceDate } from "./attendanceDate.ts";
import type { EventFields } from "./eventQueries.ts";
import type { AttendanceEvent } from "./schemas.ts";
import { EVENT_COLUMNS } from "./sqlFragments.ts";

export interface CheckIn {
  accountId: string;
  rosterEntryId: string;
  source: "scan" | "kiosk";
  /** Only a scan has a user and a distance. */
  studentUserId?: string;
  distanceM?: number;
}

export interface LatestEvent extends AttendanceEvent {
  studentUserId: string | null;
  confirmedAt: string | null;
}

/** The latest accepted event since the previous attendance day. Lock the roster entry first. */
export function findLatestEvent(db: Database, rosterEntryId: string, now: Date) {
  return queryOptionalRow<LatestEvent>(
    db,
    sql`
      SELECT ${EVENT_COLUMNS}, student_user_id AS "studentUserId", confirmed_at AS "confirmedAt"
      FROM attendance_events AS event
      WHERE roster_entry_id = ${rosterEntryId} AND accepted AND date >= ${getAttendanceDate(now)}::date - 1
      ORDER BY event.at DESC LIMIT 1`,
  );
}

export function insertCheckIn(
  db: Database,
  checkIn: CheckIn,
  { kind, at, accepted }: EventFields & { accepted: boolean },
) {
  return queryRow<AttendanceEvent>(
    db,
    sql`
      INSERT INTO attendance_events AS event
        (account_id, roster_entry_id, source, student_user_id, distance_m, kind, at, accepted)
      VALUES (${checkIn.accountId}, ${checkIn.rosterEntryId}, ${checkIn.source},
        ${checkIn.studentUserId}, ${checkIn.distanceM}, ${kind}, ${at}, ${accepted})
      RETURNING ${EVENT_COLUMNS}`,
  );
}

/** Turns a member's event into the student's check-in, and keeps its time. */
export function confirmArrival(db: Database, eventId: string, checkIn: CheckIn, now: Date) {
  return queryRow<AttendanceEvent>(
    db,
    sql`
      UPDATE attendance_events AS event
      SET source = ${checkIn.source}, distance_m = ${checkIn.distanceM}, confirmed_at = ${now}
      WHERE id = ${eventId} RETURNING ${EVENT_COLUMNS}`,
  );
}
