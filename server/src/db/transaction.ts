import type { Pool } from "pg";
import type { Database } from "./query.ts";

/** Commits when `callback` resolves and rolls back when it rejects. */
export async function runInTransaction<Result>(
  pool: Pool,
  callback: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** `runInTransaction`, with a copy of `context` whose `db` is the transaction. */
export function runWithTransactionContext<Context extends { pool: Pool }, Result>(
  context: Context,
  callback: (transactionContext: Context & { db: Database }) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context.pool, (db) => callback({ ...context, db }));
}

/** Every statement of `callback` reads the database as it was at the first one. */
export function runInSnapshot<Result>(
  pool: Pool,
  callback: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (db) => {
    await db.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY");
    return callback(db);
  });
}
