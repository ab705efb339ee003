import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows, type Database } from "../../../db/query.ts";
import type { RosterStatus, StatusChange } from "../rosterEntries/schemas.ts";
import { selectStatusOn } from "../rosterEntries/sqlFragments.ts";

export async function getStatusOn(db: Database, rosterEntryId: string, date: string) {
  const { status } = await queryRow<{ status: RosterStatus }>(
    db,
    sql`SELECT ${selectStatusOn(date)} AS status FROM roster_entries AS entry WHERE id = ${rosterEntryId}`,
  );
  return status;
}

export async function deleteStatusChangesFrom(db: Database, rosterEntryId: string, date: string) {
  await executeStatement(
    db,
    sql`DELETE FROM roster_status_changes WHERE roster_entry_id = ${rosterEntryId} AND from_date >= ${date}`,
  );
}

export async function insertStatusChanges(
  db: Database,
  changes: (StatusChange & { rosterEntryId: string })[],
  today: string,
  fromTime = "00:00",
) {
  await executeStatement(
    db,
    sql`
      INSERT INTO roster_status_changes (roster_entry_id, from_date, from_time, status, is_notification_pending)
      SELECT "rosterEntryId", "fromDate", ${fromTime}, status, "fromDate" > ${today}
      FROM jsonb_to_recordset(${JSON.stringify(changes)})
        AS status_change ("rosterEntryId" uuid, "fromDate" date, status text)`,
  );
}

/** Clears the flag of each change that has begun, and returns those with a family to notify. */
export function claimPendingStatusNotifications(db: Database, today: string) {
  return queryRows<{ childId: string; academyId: string; status: RosterStatus }>(
    db,
    sql`
      WITH status_change AS (
        UPDATE roster_status_changes SET is_notification_pending = false
        WHERE is_notification_pending AND from_date <= ${today}
        RETURNING *
      )
      SELECT entry.child_id AS "childId", account.academy_id AS "academyId", status_change.status
      FROM status_change
      JOIN roster_entries AS entry ON entry.id = status_change.roster_entry_id
      JOIN academy_accounts AS account ON account.id = entry.account_id
      WHERE entry.child_id IS NOT NULL AND account.closed_at IS NULL
      ORDER BY status_change.from_date`,
  );
}
