import pg from "pg";
import sql, { type Sql } from "sql-template-tag";

export const CONNECTION_TIMEOUT_MS = 5000;
const DEFAULT_STATEMENT_TIMEOUT_MS = 8000;

/** A new connection plans each statement again, and an old one holds every plan that it has used. */
const CONNECTION_LIFETIME_S = 600;

/** PostgreSQL cannot report its timeout over a broken connection, so the client's expires this much later. */
const CLIENT_TIMEOUT_MARGIN_MS = 1000;

/** Releases the locks of a process that froze or lost its network inside a transaction. */
const MIN_IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

interface PoolOptions {
  databaseUrl: string;
  size?: number;
  /** 0 disables the timeout. */
  statementTimeoutMs?: number;
  /** Without it, a statement waits for a lock until its statement timeout. */
  lockTimeoutMs?: number;
  /** Receives connection errors. The pool replaces the failed connection. */
  onConnectionError: (error: Error) => void;
}

/** Makes rows match the API's JSON: dates as YYYY-MM-DD, instants as ISO text, counts as numbers. */
function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

/** An unhandled error event on the pool, or on a client that is in use, would end the process. */
export function handleConnectionErrors(pool: pg.Pool, listener: (error: Error) => void): void {
  pool.on("connect", (client) => client.on("error", listener));
  pool.on("error", listener);
}

/** Sent as a statement, because PgBouncer refuses these settings as startup parameters. */
function createSettingsStatement(statementTimeoutMs: number, lockTimeoutMs: number): Sql {
  const idleTransactionTimeoutMs =
    statementTimeoutMs > 0 ? Math.max(statementTimeoutMs, MIN_IDLE_TRANSACTION_TIMEOUT_MS) : 0;
  // JIT compilation takes longer than these statements run; the page cost is that of an SSD.
  return sql`
    SELECT set_config('statement_timeout', ${statementTimeoutMs}, false),
      set_config('lock_timeout', ${lockTimeoutMs}, false),
      set_config('idle_in_transaction_session_timeout', ${idleTransactionTimeoutMs}, false),
      set_config('jit', 'off', false),
      set_config('random_page_cost', '1.1', false)`;
}

export function createPool(options: PoolOptions): pg.Pool {
  const { statementTimeoutMs = DEFAULT_STATEMENT_TIMEOUT_MS, lockTimeoutMs = 0 } = options;
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: options.size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: CONNECTION_LIFETIME_S * 1000,
    maxLifetimeSeconds: CONNECTION_LIFETIME_S,
    ...(statementTimeoutMs > 0 && { query_timeout: statementTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS }),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits the hook.
    onConnect: (client) => client.query(createSettingsStatement(statementTimeoutMs, lockTimeoutMs)),
    types: createTypeParsers(),
  });
  handleConnectionErrors(pool, options.onConnectionError);
  return pool;
}
