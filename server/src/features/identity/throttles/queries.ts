import sql from "sql-template-tag";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";

/** Adds `useCount` to the current window, or starts a window that ends at `nextExpiresAt`. */
export function incrementUseCount(
  db: Database,
  keyHash: Buffer,
  useCount: number,
  { now, nextExpiresAt }: { now: Date; nextExpiresAt: Date },
) {
  return queryRow<{ useCount: number; expiresAt: string }>(
    db,
    sql`
      INSERT INTO throttles (key_hash, use_count, expires_at)
      VALUES (${keyHash}, ${useCount}, ${nextExpiresAt})
      ON CONFLICT (key_hash) DO UPDATE SET
        use_count = CASE WHEN throttles.expires_at > ${now}
          THEN throttles.use_count + excluded.use_count ELSE excluded.use_count END,
        expires_at = CASE WHEN throttles.expires_at > ${now}
          THEN throttles.expires_at ELSE excluded.expires_at END
      RETURNING use_count AS "useCount", expires_at AS "expiresAt"`,
  );
}

export async function decrementUseCount(db: Database, keyHash: Buffer, useCount: number) {
  await executeStatement(
    db,
    sql`
      UPDATE throttles SET use_count = greatest(use_count - ${useCount}, 0)
      WHERE key_hash = ${keyHash}`,
  );
}
