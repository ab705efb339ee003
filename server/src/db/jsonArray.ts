import sql, { type Sql } from "sql-template-tag";

/** A JSON array with one object for each row of `statement`, in its order. */
export function selectJsonArray(statement: Sql): Sql {
  return sql`to_json(ARRAY(SELECT json_row FROM (${statement}) AS json_row))`;
}
