import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../../db/query.ts";
import type { ClassEdit } from "./schemas.ts";

export async function listOtherClassNames(db: Database, accountId: string, classId: string) {
  const rows = await queryRows<{ name: string }>(
    db,
    sql`SELECT name FROM classes WHERE account_id = ${accountId} AND id <> ${classId}`,
  );
  return rows.map(({ name }) => name);
}

/** Returns false when `id` belongs to another academy. */
export async function upsertClass(db: Database, accountId: string, { id, name }: ClassEdit) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO classes (id, account_id, name) VALUES (${id}, ${accountId}, ${name})
      ON CONFLICT (id) DO UPDATE SET name = excluded.name
      WHERE classes.account_id = excluded.account_id`,
  );
  return rowCount === 1;
}

/** An unchanged slot keeps its row and its id. */
export async function replaceSlots(db: Database, { id, slots }: ClassEdit): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH incoming AS (
        SELECT * FROM jsonb_to_recordset(${JSON.stringify(slots)})
          AS slot (weekday smallint, start time, "end" time)
      ), deleted AS (
        DELETE FROM timetable_slots
        WHERE class_id = ${id} AND (weekday, start_time, end_time) NOT IN (SELECT * FROM incoming)
      )
      INSERT INTO timetable_slots (class_id, weekday, start_time, end_time)
      SELECT ${id}::uuid, * FROM incoming
      EXCEPT
      SELECT class_id, weekday, start_time, end_time FROM timetable_slots WHERE class_id = ${id}`,
  );
}

export async function deleteClass(db: Database, accountId: string, classId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM classes WHERE account_id = ${accountId} AND id = ${classId}`,
  );
}
