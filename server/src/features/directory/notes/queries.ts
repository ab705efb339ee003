import sql from "sql-template-tag";
import { executeStatement, queryCount, queryRows, type Database } from "../../../db/query.ts";
import type { AcademyNote } from "./schemas.ts";

export interface NoteKey {
  userId: string;
  academyId: string;
}

export function listNotes(db: Database, userId: string) {
  return queryRows<AcademyNote>(
    db,
    sql`
      SELECT academy.id AS "academyId", academy.name AS "academyName", note.text
      FROM academy_notes AS note JOIN academies AS academy ON academy.id = note.academy_id
      WHERE note.user_id = ${userId}
      ORDER BY note.updated_at DESC, academy.id`,
  );
}

export function countNotes(db: Database, userId: string) {
  return queryCount(db, sql`SELECT count(*) FROM academy_notes WHERE user_id = ${userId}`);
}

export async function upsertNote(db: Database, key: NoteKey, text: string, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO academy_notes (user_id, academy_id, text, updated_at)
      VALUES (${key.userId}, ${key.academyId}, ${text}, ${now})
      ON CONFLICT (user_id, academy_id)
        DO UPDATE SET text = excluded.text, updated_at = excluded.updated_at`,
  );
}

export async function deleteNote(db: Database, { userId, academyId }: NoteKey) {
  await executeStatement(
    db,
    sql`DELETE FROM academy_notes WHERE user_id = ${userId} AND academy_id = ${academyId}`,
  );
}
