import pg from "pg";
import type { Database } from "../src/db/query.ts";

/** Returns every row of every application table as JSON text, by table name. */
export async function dumpTables(db: Database): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const selects = tables.map(
    ({ name }) => `
      SELECT ${pg.escapeLiteral(name)} AS name,
        ARRAY(SELECT to_jsonb(table_row)::text FROM ${pg.escapeIdentifier(name)} AS table_row ORDER BY 1) AS "jsonRows"`,
  );
  const { rows } = await db.query<{ name: string; jsonRows: string[] }>(selects.join(" UNION ALL"));
  return Object.fromEntries(rows.map(({ name, jsonRows }) => [name, jsonRows]));
}
