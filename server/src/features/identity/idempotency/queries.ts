import sql from "sql-template-tag";
import { executeStatement, queryRow, type Database } from "../../../db/query.ts";

export interface IdempotencyScope {
  userId: string;
  key: string;
  operationId: string;
}

function matchScope({ userId, key, operationId }: IdempotencyScope) {
  return sql`user_id = ${userId} AND key = ${key} AND operation_id = ${operationId}`;
}

/** Returns false when the key is taken. Waits for a concurrent transaction that holds the key. */
export async function claimIdempotencyKey(
  db: Database,
  scope: IdempotencyScope,
  inputHash: Buffer,
  now: Date,
) {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO idempotency_keys (user_id, key, operation_id, input_hash, created_at)
      VALUES (${scope.userId}, ${scope.key}, ${scope.operationId}, ${inputHash}, ${now})
      ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

export async function storeResponse(db: Database, scope: IdempotencyScope, response: unknown) {
  await executeStatement(
    db,
    sql`UPDATE idempotency_keys SET response = ${JSON.stringify(response)} WHERE ${matchScope(scope)}`,
  );
}

export function getFirstAttempt(db: Database, scope: IdempotencyScope) {
  return queryRow<{ inputHash: Buffer | null; response: unknown }>(
    db,
    sql`SELECT input_hash AS "inputHash", response FROM idempotency_keys WHERE ${matchScope(scope)}`,
  );
}
