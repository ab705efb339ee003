import sql, { type Sql } from "sql-template-tag";

/** Inside JSON, PostgreSQL would write a timestamptz with the connection's offset, not with "Z". */
export function formatInstantColumn(column: Sql): Sql {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
