import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { matchActiveOn } from "../rosterEntries/sqlFragments.ts";
import type { Kiosk } from "./schemas.ts";

interface NewKiosk {
  id: string;
  accountId: string;
  name: string;
  tokenHash: Buffer;
}

/** Returns null when `id` belongs to another account. */
export function upsertKiosk(db: Database, { id, accountId, name, tokenHash }: NewKiosk, now: Date) {
  return queryOptionalRow<{ id: string }>(
    db,
    sql`
      INSERT INTO kiosks (id, account_id, name, token_hash, created_at)
      VALUES (${id}, ${accountId}, ${name}, ${tokenHash}, ${now})
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, token_hash = excluded.token_hash
        WHERE kiosks.account_id = excluded.account_id
      RETURNING id`,
  );
}

export function listKiosks(db: Database, accountId: string) {
  return queryRows<Kiosk>(
    db,
    sql`
      SELECT id, name, created_at AS "createdAt", last_used_at AS "lastUsedAt"
      FROM kiosks WHERE account_id = ${accountId} ORDER BY created_at, id`,
  );
}

export async function recordKioskUse(db: Database, kioskId: string, now: Date): Promise<void> {
  await executeStatement(db, sql`UPDATE kiosks SET last_used_at = ${now} WHERE id = ${kioskId}`);
}

export function deleteKiosk(db: Database, accountId: string, kioskId: string) {
  return queryOptionalRow<{ name: string }>(
    db,
    sql`DELETE FROM kiosks WHERE id = ${kioskId} AND account_id = ${accountId} RETURNING name`,
  );
}

export async function deleteAllKiosks(db: Database, accountId: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM kiosks WHERE account_id = ${accountId}`);
}

export function findActiveStudent(
  db: Database,
  accountId: string,
  attendanceNumber: number,
  date: string,
) {
  return queryOptionalRow<{ rosterEntryId: string; name: string }>(
    db,
    sql`
      SELECT id AS "rosterEntryId", name FROM roster_entries AS entry
      WHERE attendance_number = ${attendanceNumber} AND account_id = ${accountId}
        AND ${matchActiveOn(date)}`,
  );
}

export async function replaceAttendanceNumber(db: Database, rosterEntryId: string): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE roster_entries SET attendance_number = generate_attendance_number(account_id)
      WHERE id = ${rosterEntryId}`,
  );
}
