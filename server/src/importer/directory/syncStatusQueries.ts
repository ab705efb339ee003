import sql from "sql-template-tag";
import { executeStatement, queryRows, type Database } from "../../db/query.ts";

export async function recordSyncFailure(db: Database, retriesEndAt: Date): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO directory_sync_failure AS stored (retries_end_at) VALUES (${retriesEndAt})
      ON CONFLICT (is_singleton)
      DO UPDATE SET retries_end_at = least(stored.retries_end_at, excluded.retries_end_at)`,
  );
}

export async function deleteSyncFailure(db: Database): Promise<void> {
  await executeStatement(db, sql`DELETE FROM directory_sync_failure`);
}

/** Returns one row when the latest synchronization failed and has no retry left. */
export function listStoppedSyncs(db: Database, now: Date) {
  return queryRows<{ stoppedAt: string }>(
    db,
    sql`SELECT retries_end_at AS "stoppedAt" FROM directory_sync_failure WHERE retries_end_at <= ${now}`,
  );
}

/** The academies that a complete refresh omitted, and that stay open for their account. */
export async function listOmittedAcademyIds(db: Database): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT academy.id FROM academy_accounts AS account
      JOIN academies AS academy ON academy.id = account.academy_id
      JOIN directory_records AS record ON record.office_code = split_part(academy.source_id, '-', 1)
        AND record.registration_number = academy.registration_number
      WHERE account.closed_at IS NULL AND record.is_closed`,
  );
  return rows.map((row) => row.id);
}
