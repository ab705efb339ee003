import pg from "pg";
import sql, { join, raw } from "sql-template-tag";
import { executeStatement, type Database } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";

export type FactoryContext = Pick<Context, "db" | "clock">;

function convertToSnakeCase(fieldName: string): string {
  return fieldName.replaceAll(/[A-Z]+/g, "_$&").toLowerCase();
}

function convertToColumnName(fieldName: string) {
  return raw(pg.escapeIdentifier(convertToSnakeCase(fieldName)));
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

/** Inserts `rows` in one statement. A key that only some rows have is NULL in the others. */
export async function insertRows(db: Database, tableName: string, rows: Record<string, unknown>[]) {
  if (rows.length === 0) return;
  const table = raw(pg.escapeIdentifier(tableName));
  const fieldNames = new Set(rows.flatMap((row) => Object.keys(row)));
  const columns = join([...fieldNames].map(convertToColumnName));
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [convertToSnakeCase(key), value])),
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO ${table} (${columns})
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, ${JSON.stringify(records)})`,
  );
}
