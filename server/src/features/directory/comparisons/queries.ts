import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { Comparison } from "./schemas.ts";

export async function getComparison(db: Database, userId: string): Promise<Comparison> {
  const comparison = await queryOptionalRow<Comparison>(
    db,
    sql`SELECT entries FROM comparisons WHERE user_id = ${userId}`,
  );
  return comparison ?? { entries: [] };
}

export async function saveComparison(db: Database, userId: string, { entries }: Comparison) {
  await executeStatement(
    db,
    sql`
      INSERT INTO comparisons (user_id, entries) VALUES (${userId}, ${JSON.stringify(entries)})
      ON CONFLICT (user_id) DO UPDATE SET entries = excluded.entries`,
  );
}
