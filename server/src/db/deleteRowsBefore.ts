import sql, { raw } from "sql-template-tag";
import { executeStatement, type Database } from "./query.ts";

/** Keeps each DELETE well inside the statement timeout. */
const BATCH_ROW_COUNT = 5000;

const TIME_COLUMNS = {
  sessions: "expires_at",
  deleted_account_tokens: "expires_at",
  suspensions: "expires_at",
  review_mailboxes: "expires_at",
  sign_in_codes: "expires_at",
  link_codes: "expires_at",
  roster_invite_codes: "expires_at",
  member_invites: "expires_at",
  throttles: "expires_at",
  idempotency_keys: "created_at",
  notifications: "created_at",
  alarms: "received_at",
  location_shares: "ended_at",
  scan_positions: "scanned_at",
  not_arrived_alerts: "class_starts_at",
};

export async function deleteRowsBefore(
  db: Database,
  tableName: keyof typeof TIME_COLUMNS,
  cutoff: Date,
): Promise<void> {
  const table = raw(tableName);
  const timeColumn = raw(TIME_COLUMNS[tableName]);
  // Without ORDER BY, a generic plan would read the whole table.
  const statement = sql`
    DELETE FROM ${table}
    WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${table}
      WHERE ${timeColumn} < ${cutoff}
      ORDER BY ${timeColumn} LIMIT ${BATCH_ROW_COUNT}))`;
  let rowCount;
  do {
    rowCount = await executeStatement(db, statement);
  } while (rowCount > 0);
}
