import sql, { type Sql } from "sql-template-tag";

/**
 * Hides `expression` from the planner. PostgreSQL plans a prepared statement again on every call
 * when the bound values give a lower estimate, and planning can cost more than running it.
 */
export function selectOpaqueValue(expression: Sql): Sql {
  return sql`(SELECT ${expression})`;
}

/** Gives one plan for every `id`, however many rows refer to it. */
export function selectOpaqueId(id: string): Sql {
  return selectOpaqueValue(sql`${id}::uuid`);
}

/** `column = ANY (ids)`, with one plan for any number of ids. */
export function matchAnyId(column: Sql, ids: string[]): Sql {
  return sql`${column} = ANY (${selectOpaqueValue(sql`${ids}::uuid[]`)}::uuid[])`;
}
