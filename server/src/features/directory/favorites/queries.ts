import sql from "sql-template-tag";
import { type Database, executeStatement, queryCount, queryRows } from "../../../db/query.ts";
import type { PriceSelection } from "../academies/searchSchemas.ts";

export interface Favorite {
  academyId: string;
  priceSelection: PriceSelection;
}

export function listFavoriteRows(db: Database, userId: string) {
  return queryRows<Favorite>(
    db,
    sql`
      SELECT academy_id AS "academyId", price_selection AS "priceSelection"
      FROM favorites WHERE user_id = ${userId}
      ORDER BY created_at DESC, academy_id`,
  );
}

export function countFavorites(db: Database, userId: string) {
  return queryCount(db, sql`SELECT count(*) FROM favorites WHERE user_id = ${userId}`);
}

export async function upsertFavorite(db: Database, userId: string, favorite: Favorite, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO favorites (user_id, academy_id, price_selection, created_at)
      VALUES (${userId}, ${favorite.academyId}, ${JSON.stringify(favorite.priceSelection)}, ${now})
      ON CONFLICT (user_id, academy_id) DO UPDATE SET price_selection = excluded.price_selection`,
  );
}

export async function deleteFavorite(db: Database, userId: string, academyId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM favorites WHERE user_id = ${userId} AND academy_id = ${academyId}`,
  );
}
