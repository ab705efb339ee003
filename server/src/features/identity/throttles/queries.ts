import sql from "sql-template-tag";
import { queryRow, type Database } from "../../../db/query.ts";

/** Counts one use in the current window, or starts a window that ends at `nextExpiresAt`. */
export function incrementUseCount(db: Database, keyHash: Buffer, now: Date, nextExpiresAt: Date) {
  return queryRow<{ useCount: number; expiresAt: string }>(
    db,
    sql`
      INSERT INTO throttles (key_hash, use_count, expires_at)
      VALUES (${keyHash}, 1, ${nextExpiresAt})
      ON CONFLICT (key_hash) DO UPDATE SET
        use_count = CASE WHEN throttles.expires_at > ${now} THEN throttles.use_count + 1 ELSE 1 END,
        expires_at = CASE WHEN throttles.expires_at > ${now}
          THEN throttles.expires_at ELSE excluded.expires_at END
      RETURNING use_count AS "useCount", expires_at AS "expiresAt"`,
  );
}
