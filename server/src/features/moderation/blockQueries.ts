import sql, { empty } from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRows, type Database } from "../../db/query.ts";
import { createPage, decodeCursor, selectRowLimit, type PageQuery } from "../../http/pagination.ts";
import { getSortKey, sortKeySchema } from "../posts/schemas.ts";
import type { Block } from "./schemas.ts";

export async function listBlocks(db: Database, blockerId: string, { cursor, limit }: PageQuery) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await queryRows<Block>(
    db,
    sql`
      SELECT blocks.id, display_name AS "displayName", blocks.created_at AS "createdAt"
      FROM blocks JOIN users ON users.id = blocked_id
      WHERE blocker_id = ${blockerId}
        ${sortKey ? sql`AND (blocks.created_at, blocks.id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
      ORDER BY blocks.created_at DESC, blocks.id DESC LIMIT ${selectRowLimit(limit)}`,
  );
  return createPage(rows, limit, getSortKey);
}

export async function hasBlocked(db: Database, blockerId: string, blockedId: string) {
  const row = await queryOptionalRow(
    db,
    sql`SELECT 1 FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
  return row !== null;
}

export async function insertBlock(db: Database, blockerId: string, blockedId: string, now: Date) {
  await executeStatement(
    db,
    sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      VALUES (${blockerId}, ${blockedId}, ${now}) ON CONFLICT DO NOTHING`,
  );
}

export async function deleteBlock(db: Database, blockerId: string, blockId: string) {
  await executeStatement(
    db,
    sql`DELETE FROM blocks WHERE id = ${blockId} AND blocker_id = ${blockerId}`,
  );
}
