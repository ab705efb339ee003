import type { ClientBase, QueryResult, QueryResultRow } from "pg";
import type { Sql } from "sql-template-tag";
import { createStatementNamer } from "./statementName.ts";

/** A pool, or a client inside a transaction. */
export type Database = Pick<ClientBase, "query">;

const getStatementName = createStatementNamer(1000);

function runStatement<Row extends QueryResultRow>(
  db: Database,
  { text, values }: Sql,
): Promise<QueryResult<Row>> {
  return db.query<Row>({ name: getStatementName(text), text, values });
}

export async function queryRows<Row extends QueryResultRow>(
  db: Database,
  statement: Sql,
): Promise<Row[]> {
  const { rows } = await runStatement<Row>(db, statement);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  db: Database,
  statement: Sql,
): Promise<Row | null> {
  const { rows } = await runStatement<Row>(db, statement);
  return rows[0] ?? null;
}

function getFirstRow<Row>([row]: Row[], statement: Sql): Row {
  if (!row) throw new Error(`Expected 1 row, received 0: ${statement.text}`);
  return row;
}

export async function queryRow<Row extends QueryResultRow>(
  db: Database,
  statement: Sql,
): Promise<Row> {
  return getFirstRow(await queryRows<Row>(db, statement), statement);
}

/**
 * Plans `statement` for its values and keeps no plan. Use it when the text varies with the request,
 * as a search's does: each prepared text takes memory on every connection.
 */
export async function queryUnpreparedRows<Row extends QueryResultRow>(
  db: Database,
  { text, values }: Sql,
): Promise<Row[]> {
  const { rows } = await db.query<Row>({ text, values });
  return rows;
}

export async function queryUnpreparedRow<Row extends QueryResultRow>(
  db: Database,
  statement: Sql,
): Promise<Row> {
  return getFirstRow(await queryUnpreparedRows<Row>(db, statement), statement);
}

export async function hasRows(db: Database, statement: Sql): Promise<boolean> {
  return (await queryOptionalRow(db, statement)) !== null;
}

/** `statement` must select one column named `count`. */
export async function queryCount(db: Database, statement: Sql): Promise<number> {
  const { count } = await queryRow<{ count: number }>(db, statement);
  return count;
}

/** Returns the number of affected rows. */
export async function executeStatement(db: Database, statement: Sql): Promise<number> {
  const { rowCount } = await runStatement(db, statement);
  return rowCount ?? 0;
}
