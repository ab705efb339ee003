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
import { getSchoolYear } from "../../../domain/schoolGrade.ts";
import { formatSeoulDate, formatSeoulMonth } from "../../../time/seoulTime.ts";
import { HAS_PAYMENTS, matchOpenOrInMonth, selectInvoices } from "../billing/sqlFragments.ts";
import type { RosterEntryKey } from "../rosterEntries/schemas.ts";
import {
  matchEntriesInScope,
  NEXT_TUITION,
  selectClassIdsOn,
  selectStatusOn,
  STATUS_CHANGES,
} from "../rosterEntries/sqlFragments.ts";
import type {
  NewRosterEntry,
  Roster,
  RosterEntry,
  RosterEntryChanges,
  RosterEntryDetail,
} from "./schemas.ts";

/** `grade` is the one of `gradeSchoolYear`. */
type StoredFields = Required<RosterEntryChanges> & { id: string; gradeSchoolYear: number };

export type RosterRow = Omit<RosterEntry, "needsGradeConfirmation"> & { gradeSchoolYear: number };

function selectStoredFields(today: string) {
  return sql`
    id, name, school, grade, grade_school_year AS "gradeSchoolYear", birth_date AS "birthDate",
    contacts, note, enrolled_on AS "enrolledOn", ${selectStatusOn(today)} AS status,
    payment_day AS "paymentDay", ${NEXT_TUITION} AS "amountKRW",
    to_json(${selectClassIdsOn(today)}) AS "classIds"`;
}

function selectUpcomingClassChanges(today: string) {
  return selectJsonArray(sql`
    SELECT class_id AS "classId", date AS "fromDate", kind
    FROM roster_classes,
      LATERAL (VALUES (from_date, 'added'), (until_date, 'removed')) AS bound (date, kind)
    WHERE roster_entry_id = entry.id AND date > ${today} AND isfinite(date)
    ORDER BY date, kind DESC`);
}

export function getStoredFields(db: Database, rosterEntryId: string, today: string) {
  return queryRow<StoredFields>(
    db,
    sql`SELECT ${selectStoredFields(today)} FROM roster_entries AS entry WHERE id = ${rosterEntryId}`,
  );
}

export function getRoster(db: Database, scope: AccountScope, now: Date) {
  const today = formatSeoulDate(now);
  const currentMonth = formatSeoulMonth(now);
  const classes = sql`
    SELECT id, name FROM classes WHERE account_id = ${scope.accountId} AND deleted_at IS NULL
      ${scope.classIds ? sql`AND id = ANY (${scope.classIds})` : empty}
    ORDER BY name COLLATE "C"`;
  const entries = sql`
    SELECT ${selectStoredFields(today)}, child_id IS NOT NULL AS "isLinked",
      ${formatInstantColumn(sql`last_reminder_at`)} AS "lastReminderAt",
      ${STATUS_CHANGES} AS "statusChanges",
      ${selectUpcomingClassChanges(today)} AS "upcomingClassChanges",
      ${selectInvoices(matchOpenOrInMonth(currentMonth))} AS invoices
    FROM roster_entries AS entry WHERE ${matchEntriesInScope(scope)}
    ORDER BY name COLLATE "C", created_at, id`;
  return queryRow<{ classes: Roster["classes"]; entries: RosterRow[] }>(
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
        attendance_number AS "attendanceNumber",
        (SELECT max(expires_at) FROM roster_invite_codes
          WHERE roster_entry_id = entry.id AND expires_at > ${now}) AS "inviteExpiresAt",
        ${selectInvoices()} AS invoices, ${HAS_PAYMENTS} AS "hasPayments"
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
  entries: NewRosterEntry[],
  now: Date,
): Promise<number> {
  const monthStart = `${formatSeoulMonth(now)}-01`;
  return executeStatement(
    db,
    sql`
      INSERT INTO roster_entries (id, account_id, name, school, grade, grade_school_year,
        birth_date, contacts, note, enrolled_on, created_at,
        payment_day, amount_krw, next_invoice_month)
      SELECT id, ${accountId}, name, school, grade, ${getSchoolYear(formatSeoulDate(now))},
        "birthDate", coalesce(contacts, '[]'), note, "enrolledOn", ${now},
        "paymentDay", "amountKRW", ${monthStart}
      FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (id uuid, name text, school text,
        grade text, "birthDate" date, contacts jsonb, note text, "enrolledOn" date,
        "paymentDay" smallint, "amountKRW" integer)
      ON CONFLICT DO NOTHING`,
  );
}

export async function updateRosterEntry(db: Database, entry: StoredFields) {
  await executeStatement(
    db,
    sql`
      UPDATE roster_entries
      SET name = ${entry.name}, school = ${entry.school}, grade = ${entry.grade},
        grade_school_year = ${entry.gradeSchoolYear}, birth_date = ${entry.birthDate},
        contacts = ${JSON.stringify(entry.contacts)}, note = ${entry.note},
        payment_day = ${entry.paymentDay}, enrolled_on = ${entry.enrolledOn}
      WHERE id = ${entry.id}`,
  );
}

export async function deleteRosterEntry(db: Database, key: RosterEntryKey): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM roster_entries WHERE account_id = ${key.accountId} AND id = ${key.rosterEntryId}`,
  );
}
