import sql from "sql-template-tag";
import { type Database, executeStatement, queryCount, queryRows } from "../../../db/query.ts";

export async function listFavoriteIds(db: Database, userId: string) {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT academy_id AS id FROM favorites WHERE user_id = ${userId}
      ORDER BY created_at DESC, academy_id`,
  );
  return rows.map((row) => row.id);
}

export function countFavorites(db: Database, userId: string) {
  return queryCount(db, sql`SELECT count(*) FROM favorites WHERE user_id = ${userId}`);
}

export async function insertFavorite(db: Database, userId: string, academyId: string, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO favorites (user_id, academy_id, created_at) VALUES (${userId}, ${academyId}, ${now})
      ON CONFLICT DO NOTHING`,
  );
}

export async function deleteFavorite(db: Database, userId: string, academyId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM favorites WHERE user_id = ${userId} AND academy_id = ${academyId}`,
  );
}
