import sql from "sql-template-tag";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from "../../db/query.ts";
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

export async function isPublishedAcademy(db: Database, academyId: string) {
  const row = await queryOptionalRow(
    db,
    sql`SELECT 1 FROM academies WHERE id = ${academyId} AND status <> 'unpublished'`,
  );
  return row !== null;
}

export async function countFavorites(db: Database, userId: string) {
  const row = await queryRow<{ count: number }>(
    db,
    sql`SELECT count(*) FROM favorites WHERE user_id = ${userId}`,
  );
  return row.count;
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
