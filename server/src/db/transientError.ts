import pg from "pg";

const TRANSIENT_ERROR_CODES = new Set([
  "40P01", // deadlock_detected
  "53300", // too_many_connections
  "55P03", // lock_not_available, after lock_timeout
  "57014", // query_canceled, after statement_timeout
  "57P01", // admin_shutdown
  "57P03", // cannot_connect_now
]);

/** Whether PostgreSQL aborted a statement that can succeed when it is repeated. */
export function isTransientDatabaseError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && TRANSIENT_ERROR_CODES.has(error.code ?? "");
}
