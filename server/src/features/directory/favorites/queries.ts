import sql from "sql-template-tag";
import { type Database, executeStatement, queryCount, queryRows } from "../../../db/query.ts";
import { selectAcademyCard } from "../academies/queries.ts";
import type { AcademyCard } from "../academies/schemas.ts";

export async function listFavorites(db: Database, userId: string) {
  const rows = await queryRows<{ card: AcademyCard }>(
    db,
    sql`
      SELECT ${selectAcademyCard(sql`favorite.academy_id`)} AS card
      FROM favorites AS favorite JOIN academies ON academies.id = favorite.academy_id
      WHERE favorite.user_id = ${userId} AND academies.status <> 'unpublished'
      ORDER BY favorite.created_at DESC, favorite.academy_id`,
  );
  return rows.map((row) => row.card);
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
