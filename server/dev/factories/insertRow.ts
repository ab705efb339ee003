import pg from "pg";
import sql, { join, raw } from "sql-template-tag";
import { executeStatement, type Database } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";

export type FactoryContext = Pick<Context, "db" | "clock">;

function convertToColumnName(fieldName: string) {
  return raw(pg.escapeIdentifier(fieldName.replaceAll(/[A-Z]+/g, "_$&").toLowerCase()));
}

/** Inserts `row`, whose camelCase keys name the table's snake_case columns. */
export async function insertRow(db: Database, tableName: string, row: Record<string, unknown>) {
  const table = raw(pg.escapeIdentifier(tableName));
  const columns = join(Object.keys(row).map(convertToColumnName));
  await executeStatement(
    db,
    sql`INSERT INTO ${table} (${columns}) VALUES (${join(Object.values(row))})`,
  );
}
