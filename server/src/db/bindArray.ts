import sql, { raw, type Sql } from "sql-template-tag";

/**
 * Binds an array that is often short, such as childIds, in a frequent statement. PostgreSQL plans a
 * prepared statement again on each execution when the array has fewer than 10 elements, which takes
 * longer than running it. The subquery hides the length, so the plan is kept.
 */
export function bindArray(values: string[], elementType: "uuid" | "text" = "uuid"): Sql {
  const arrayType = raw(`${elementType}[]`);
  // Without the outer cast, ANY would compare with the subquery's row instead of its elements.
  return sql`(SELECT ${values}::${arrayType})::${arrayType}`;
}
