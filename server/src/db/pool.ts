import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
const DEFAULT_STATEMENT_TIMEOUT_MS = 8000;

/** A new connection plans each statement again, and an old one holds every plan that it has used. */
const CONNECTION_LIFETIME_S = 600;

/** PostgreSQL cannot report its timeout over a dead link, so the client's expires this much later. */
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

export function createPool(options: PoolOptions): pg.Pool {
  const { statementTimeoutMs = DEFAULT_STATEMENT_TIMEOUT_MS } = options;
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: options.size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: CONNECTION_LIFETIME_S * 1000,
    maxLifetimeSeconds: CONNECTION_LIFETIME_S,
    statement_timeout: statementTimeoutMs,
    ...(statementTimeoutMs > 0 && {
      query_timeout: statementTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
      idle_in_transaction_session_timeout: Math.max(
        statementTimeoutMs,
        MIN_IDLE_TRANSACTION_TIMEOUT_MS,
      ),
    }),
    lock_timeout: options.lockTimeoutMs,
    // JIT compilation takes longer than these statements run; the page cost is that of an SSD.
    options: "-c jit=off -c random_page_cost=1.1",
    types: createTypeParsers(),
  });
  handleConnectionErrors(pool, options.onConnectionError);
  return pool;
}
