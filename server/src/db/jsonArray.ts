import sql, { type Sql } from "sql-template-tag";

/** A JSON array with one object for each row of `statement`, in its order. */
export function selectJsonArray(statement: Sql): Sql {
  return sql`to_json(ARRAY(SELECT json_row FROM (${statement}) AS json_row))`;
}

/** The only row of `statement` as a JSON object, or NULL when it has none. */
export function selectJsonRow(statement: Sql): Sql {
  return sql`(SELECT to_json(fields.*) FROM (${statement}) AS fields)`;
}
