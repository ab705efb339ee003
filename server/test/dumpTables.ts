import pg from "pg";
import type { Database } from "../src/db/query.ts";

/** Returns every row of every application table as JSON text, by table name. */
export async function dumpTables(db: Database): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.query<{ json: string }>(
      `SELECT to_jsonb(table_row)::text AS json FROM ${pg.escapeIdentifier(name)} AS table_row ORDER BY 1`,
    );
    rowsByTable[name] = rows.map((row) => row.json);
  }
  return rowsByTable;
}
