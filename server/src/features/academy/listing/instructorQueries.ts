import sql from "sql-template-tag";
import { type Database, executeStatement, queryCount } from "../../../db/query.ts";
import type { InstructorEdit } from "./schemas.ts";

/** Returns false when `id` belongs to another academy. */
export async function upsertInstructor(
  db: Database,
  academyId: string,
  { id, name, subject }: InstructorEdit,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO instructors (id, academy_id, name, subject, sort_index)
      VALUES (${id}, ${academyId}, ${name}, ${subject},
        (SELECT COALESCE(max(sort_index) + 1, 0) FROM instructors WHERE academy_id = ${academyId}))
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, subject = excluded.subject
      WHERE instructors.academy_id = excluded.academy_id`,
  );
  return rowCount === 1;
}

export function countInstructors(db: Database, academyId: string): Promise<number> {
  return queryCount(db, sql`SELECT count(*) FROM instructors WHERE academy_id = ${academyId}`);
}

export async function deleteInstructor(db: Database, academyId: string, instructorId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM instructors WHERE academy_id = ${academyId} AND id = ${instructorId}`,
  );
}
