import sql, { type Sql } from "sql-template-tag";

/** An array of the rows of `statement`, for a field of a row that is serialized as JSON. */
export function selectRowArray(statement: Sql): Sql {
  return sql`ARRAY(SELECT json_row FROM (${statement}) AS json_row)`;
}

/**
 * A JSON array with one object for each row of `statement`, in its order. PostgreSQL serializes a
 * row faster than the arguments of json_build_object, and without whitespace.
 */
export function selectJsonArray(statement: Sql): Sql {
  return sql`to_json(${selectRowArray(statement)})`;
}
