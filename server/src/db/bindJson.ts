import sql, { type Sql } from "sql-template-tag";

/**
 * Binds `value` as jsonb. pg encodes a string only when it sends the statement; a Buffer is encoded
 * here, so in `executeInBatches` PostgreSQL does not wait for it.
 */
export function bindJson(value: unknown): Sql {
  return sql`${Buffer.from(JSON.stringify(value))}::text::jsonb`;
}
