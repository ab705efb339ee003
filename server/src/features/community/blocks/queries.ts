import sql from "sql-template-tag";
import { matchKeysBefore } from "../../../db/keyset.ts";
import { executeStatement, hasRows, queryRows, type Database } from "../../../db/query.ts";
import {
  createPage,
  decodeCursor,
  getCreationSortKey,
  instantSortKeySchema,
  type PageQuery,
} from "../../../http/pagination.ts";
import type { Block } from "./schemas.ts";

export async function listBlocks(db: Database, blockerId: string, { cursor, limit }: PageQuery) {
  const sortKey = decodeCursor(cursor, instantSortKeySchema);
  const rows = await queryRows<Block>(
    db,
    sql`
      SELECT blocks.id, display_name AS "displayName", blocks.created_at AS "createdAt"
      FROM blocks JOIN users ON users.id = blocked_id
      WHERE blocker_id = ${blockerId}
        AND ${matchKeysBefore(sql`blocks.created_at, blocks.id`, sortKey)}
      ORDER BY blocks.created_at DESC, blocks.id DESC LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, getCreationSortKey);
}

export function hasBlocked(db: Database, blockerId: string, blockedId: string) {
  return hasRows(
    db,
    sql`SELECT 1 FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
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
