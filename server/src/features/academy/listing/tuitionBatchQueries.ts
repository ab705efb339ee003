import sql from "sql-template-tag";
import { executeStatement, hasRows, queryOptionalRow, type Database } from "../../../db/query.ts";
import type { AmountChange } from "./tuitionChanges.ts";

interface TuitionBatch {
  /** Null when no job is scheduled. */
  pendingChanges: AmountChange[] | null;
  /** Newest first. */
  notificationTimes: string[];
}

export function hasFavoriteHolder(db: Database, academyId: string) {
  return hasRows(db, sql`SELECT 1 FROM favorites WHERE academy_id = ${academyId}`);
}

export async function getTuitionBatchForUpdate(
  db: Database,
  accountId: string,
): Promise<TuitionBatch> {
  const batch = await queryOptionalRow<TuitionBatch>(
    db,
    sql`
      SELECT pending_changes AS "pendingChanges", notification_times AS "notificationTimes"
      FROM tuition_change_batches WHERE account_id = ${accountId} FOR UPDATE`,
  );
  return batch ?? { pendingChanges: null, notificationTimes: [] };
}

export async function saveTuitionBatch(db: Database, accountId: string, batch: TuitionBatch) {
  const pendingChanges = batch.pendingChanges && JSON.stringify(batch.pendingChanges);
  await executeStatement(
    db,
    sql`
      INSERT INTO tuition_change_batches (account_id, pending_changes, notification_times)
      VALUES (${accountId}, ${pendingChanges}, ${JSON.stringify(batch.notificationTimes)})
      ON CONFLICT (account_id) DO UPDATE
      SET pending_changes = excluded.pending_changes, notification_times = excluded.notification_times`,
  );
}
