import sql, { join, type Sql } from "sql-template-tag";

/** Matches the rows that follow `sortKey` in descending order of `columns`. Null is the first page. */
export function matchKeysBefore(columns: Sql, sortKey: string[] | null): Sql {
  return sortKey ? sql`(${columns}) < (${join(sortKey)})` : sql`TRUE`;
}
