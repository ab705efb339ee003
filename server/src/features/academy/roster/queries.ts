import sql, { empty } from "sql-template-tag";
import { formatInstantColumn } from "../../../db/formatInstantColumn.ts";
import { selectJsonArray } from "../../../db/jsonArray.ts";
import {
  executeStatement,
  queryCount,
  queryOptionalRow,
  queryRow,
  type Database,
} from "../../../db/query.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { formatSeoulMonth } from "../../../time/seoulTime.ts";
import { matchUnpaidOrCurrent, selectInvoices } from "../payments/invoiceQueries.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import { matchEntriesInScope } from "../rosterEntries/sqlFragments.ts";
import type { Roster, RosterEntryDetail, RosterEntryEdit } from "./schemas.ts";

export function getRoster(db: Database, scope: AccountScope, now: Date): Promise<Roster> {
  const currentMonth = formatSeoulMonth(now);
  const classes = sql`
    SELECT id, name FROM classes WHERE account_id = ${scope.accountId}
      ${scope.classIds ? sql`AND id = ANY (${scope.classIds})` : empty}
    ORDER BY name COLLATE "C"`;
  const entries = sql`
    SELECT id, name, grade, status, enrolled_on AS "enrolledOn", payment_day AS "paymentDay",
      amount_krw AS "amountKRW", child_id IS NOT NULL AS "isLinked",
      ${formatInstantColumn(sql`last_reminder_at`)} AS "lastReminderAt",
      ARRAY(SELECT class_id FROM roster_classes WHERE roster_entry_id = entry.id) AS "classIds",
      ${selectInvoices(currentMonth, matchUnpaidOrCurrent(currentMonth))} AS invoices
    FROM roster_entries AS entry WHERE ${matchEntriesInScope(scope)}
    ORDER BY name COLLATE "C", id`;
  return queryRow<Roster>(
    db,
    sql`SELECT ${selectJsonArray(classes)} AS classes, ${selectJsonArray(entries)} AS entries`,
  );
}

export function findRosterEntryDetail(db: Database, key: RosterEntryKey, now: Date) {
  return queryOptionalRow<RosterEntryDetail>(
    db,
    sql`
      SELECT
        (SELECT json_build_object('childName', child.name, 'guardianName', parent.display_name)
          FROM children AS child JOIN users AS parent ON parent.id = child.parent_id
          WHERE child.id = entry.child_id) AS family,
        (SELECT expires_at FROM roster_invite_codes
          WHERE roster_entry_id = entry.id AND expires_at > ${now}) AS "inviteExpiresAt",
        ${selectInvoices(formatSeoulMonth(now))} AS invoices
      FROM roster_entries AS entry
      WHERE ${matchEntriesInScope(key)} AND id = ${key.rosterEntryId}`,
  );
}

/** Serializes additions to the academy's roster, and returns its size. */
export async function lockRosterSize(db: Database, accountId: string): Promise<number> {
  await executeStatement(
    db,
    sql`SELECT FROM academy_accounts WHERE id = ${accountId} FOR NO KEY UPDATE`,
  );
  return queryCount(db, sql`SELECT count(*) FROM roster_entries WHERE account_id = ${accountId}`);
}

/** Returns the number of new rows. Months before the current one get no invoice. */
export function insertRosterEntries(
  db: Database,
  accountId: string,
  entries: RosterEntryEdit[],
  now: Date,
): Promise<number> {
  const monthStart = `${formatSeoulMonth(now)}-01`;
  return executeStatement(
    db,
    sql`
      INSERT INTO roster_entries (id, account_id, name, grade, status, enrolled_on, payment_day,
        amount_krw, next_invoice_month, created_at)
      SELECT id, ${accountId}, name, grade, status, "enrolledOn", "paymentDay", "amountKRW",
        greatest(${monthStart}::timestamp, date_trunc('month', "enrolledOn"::timestamp)), ${now}
      FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (id uuid, name text, grade text,
        status text, "enrolledOn" date, "paymentDay" smallint, "amountKRW" integer)
      ON CONFLICT DO NOTHING`,
  );
}

export async function updateRosterEntry(
  db: Database,
  accountId: string,
  entry: Omit<RosterEntryEdit, "classIds">,
) {
  await executeStatement(
    db,
    sql`
      UPDATE roster_entries
      SET name = ${entry.name}, grade = ${entry.grade}, status = ${entry.status},
        enrolled_on = ${entry.enrolledOn}, payment_day = ${entry.paymentDay},
        amount_krw = ${entry.amountKRW}
      WHERE account_id = ${accountId} AND id = ${entry.id}`,
  );
}

export async function replaceRosterClasses(
  db: Database,
  accountId: string,
  entries: Pick<RosterEntryEdit, "id" | "classIds">[],
) {
  const rosterEntryIds = entries.map(({ id }) => id);
  await executeStatement(
    db,
    sql`DELETE FROM roster_classes WHERE roster_entry_id = ANY (${rosterEntryIds})`,
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO roster_classes (roster_entry_id, class_id)
      SELECT entry.id, class.id
      FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (id uuid, "classIds" uuid[])
      JOIN classes AS class ON class.account_id = ${accountId} AND class.id = ANY (entry."classIds")
      FOR KEY SHARE OF class`,
  );
}

export async function deleteRosterEntry(db: Database, key: RosterEntryKey): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM roster_entries WHERE account_id = ${key.accountId} AND id = ${key.rosterEntryId}`,
  );
}
