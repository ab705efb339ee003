import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows, type Database } from "../../../db/query.ts";
import { matchActiveOn } from "../rosterEntries/sqlFragments.ts";
import type { Closure, DateRange } from "./schemas.ts";
import { selectDates, selectDayColumns } from "./sqlFragments.ts";

export interface DayRow {
  date: string;
  /** Null when the day has no closure. */
  closureNote: string | null;
  isHolidayOpened: boolean;
}

export function listDayRows(db: Database, accountId: string, range: DateRange) {
  return queryRows<DayRow>(
    db,
    sql`
      SELECT day.date, ${selectDayColumns(accountId, sql`day.date`)}
      FROM ${selectDates(range)} AS day ORDER BY day.date`,
  );
}

export function getDayRow(db: Database, accountId: string, date: string) {
  const day = sql`${date}::date`;
  return queryRow<DayRow>(db, sql`SELECT ${day} AS date, ${selectDayColumns(accountId, day)}`);
}

export async function upsertClosureDays(db: Database, accountId: string, closure: Closure) {
  await executeStatement(
    db,
    sql`
      INSERT INTO closure_days (account_id, date, note)
      SELECT ${accountId}, day.date, ${closure.note} FROM ${selectDates(closure)} AS day
      ON CONFLICT (account_id, date) DO UPDATE SET note = excluded.note`,
  );
}

export async function deleteClosureDays(db: Database, accountId: string, range: DateRange) {
  await executeStatement(
    db,
    sql`
      DELETE FROM closure_days
      WHERE account_id = ${accountId} AND date BETWEEN ${range.startDate} AND ${range.endDate}`,
  );
}

export async function insertOpenedHoliday(db: Database, accountId: string, date: string) {
  await executeStatement(
    db,
    sql`INSERT INTO opened_holidays VALUES (${accountId}, ${date}) ON CONFLICT DO NOTHING`,
  );
}

export async function deleteOpenedHoliday(db: Database, accountId: string, date: string) {
  await executeStatement(
    db,
    sql`DELETE FROM opened_holidays WHERE account_id = ${accountId} AND date = ${date}`,
  );
}

/** Serializes an account's calendar changes, so that each is notified once. */
export async function lockCalendar(db: Database, accountId: string) {
  await executeStatement(
    db,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`calendar ${accountId}`}, 0))`,
  );
}

/** The students who are active on the first or the last day of the range. */
export async function listActiveEntryIds(db: Database, accountId: string, range: DateRange) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM roster_entries AS entry
      WHERE account_id = ${accountId}
        AND (${matchActiveOn(range.startDate)} OR ${matchActiveOn(range.endDate)})`,
  );
  return rows.map(({ id }) => id);
}
