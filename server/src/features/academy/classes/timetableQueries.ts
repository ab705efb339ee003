import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../../db/query.ts";
import { selectLatestSlots } from "./sqlFragments.ts";
import type { ClassEdit, ClassSlot } from "./timetableSchemas.ts";

export async function listOtherClassNames(db: Database, accountId: string, classId: string) {
  const rows = await queryRows<{ name: string }>(
    db,
    sql`SELECT name FROM classes WHERE account_id = ${accountId} AND id <> ${classId} AND deleted_at IS NULL`,
  );
  return rows.map(({ name }) => name);
}

/** Returns null when the class is deleted or belongs to another account. */
export function upsertClass(
  db: Database,
  accountId: string,
  { id, name }: ClassEdit,
  today: string,
) {
  return queryOptionalRow<{ createdOn: string | null }>(
    db,
    sql`
      INSERT INTO classes (id, account_id, name, created_on) VALUES (${id}, ${accountId}, ${name}, ${today})
      ON CONFLICT (id) DO UPDATE SET name = excluded.name
      WHERE classes.account_id = excluded.account_id AND classes.deleted_at IS NULL
      RETURNING created_on AS "createdOn"`,
  );
}

export function listClassesCreatedAfter(db: Database, accountId: string, date: string) {
  return queryRows<{ id: string; createdOn: string }>(
    db,
    sql`
      SELECT id, created_on AS "createdOn" FROM classes
      WHERE account_id = ${accountId} AND created_on > ${date}`,
  );
}

export function listLatestSlots(db: Database, classId: string) {
  return queryRows<ClassSlot>(db, selectLatestSlots(classId));
}

/** Makes `slots` the class's timetable from `fromDate` on. An unchanged slot keeps its row. */
export async function replaceSlots(
  db: Database,
  classId: string,
  slots: ClassSlot[],
  fromDate: string,
) {
  const incoming = sql`
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(slots)})
      AS slot (weekday smallint, start time, "end" time)`;
  const isReplaced = sql`class_id = ${classId} AND NOT (
    from_date <= ${fromDate} AND until_date = 'infinity' AND (weekday, start_time, end_time) IN (${incoming}))`;
  const statements = [
    sql`DELETE FROM timetable_slots WHERE ${isReplaced} AND from_date >= ${fromDate}`,
    sql`UPDATE timetable_slots SET until_date = ${fromDate} WHERE ${isReplaced} AND until_date > ${fromDate}`,
    sql`
      INSERT INTO timetable_slots (class_id, from_date, weekday, start_time, end_time)
      SELECT ${classId}, ${fromDate}, * FROM (
        ${incoming}
        EXCEPT
        SELECT weekday, start_time, end_time FROM timetable_slots
        WHERE class_id = ${classId} AND until_date = 'infinity') AS added`,
  ];
  for (const statement of statements) await executeStatement(db, statement);
}

/** Returns false when the class is already deleted or belongs to another account. */
export async function markClassDeleted(
  db: Database,
  accountId: string,
  classId: string,
  now: Date,
) {
  const rowCount = await executeStatement(
    db,
    sql`
      UPDATE classes SET deleted_at = ${now}
      WHERE account_id = ${accountId} AND id = ${classId} AND deleted_at IS NULL`,
  );
  return rowCount === 1;
}

/** Removes the class's instructors, and its students and extra sessions from `fromDate` on. */
export async function endClassRecords(db: Database, classId: string, fromDate: string) {
  const isInClass = sql`class_id = ${classId}`;
  const statements = [
    sql`DELETE FROM roster_classes WHERE ${isInClass} AND from_date >= ${fromDate}`,
    sql`UPDATE roster_classes SET until_date = ${fromDate} WHERE ${isInClass} AND until_date > ${fromDate}`,
    sql`DELETE FROM academy_member_classes WHERE ${isInClass}`,
    sql`UPDATE class_session_changes SET is_cancelled = true WHERE ${isInClass} AND date >= ${fromDate}`,
  ];
  for (const statement of statements) await executeStatement(db, statement);
}
