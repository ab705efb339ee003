import sql, { type Sql } from "sql-template-tag";

// A value's bit is its index in its enum, so reordering an enum requires refreshing every academy.

export function createBitMask<Value>(
  values: readonly Value[],
  allValues: readonly Value[],
): number {
  return values.reduce((mask, value) => mask | (1 << allValues.indexOf(value)), 0);
}

/** The SQL equivalent of `createBitMask` for an array expression. An empty array gives NULL. */
export function selectBitMask(values: Sql, allValues: readonly string[]): Sql {
  return sql`(
    SELECT bit_or(1 << (array_position(${allValues}::text[], value) - 1))
    FROM unnest(${values}) AS value
  )`;
}
