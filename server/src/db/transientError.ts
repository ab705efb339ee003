import { z } from "zod";

const TRANSIENT_ERROR_CODES = new Set([
  "08006", // connection_failure
  "25006", // read_only_sql_transaction, during a failover
  "25P03", // idle_in_transaction_session_timeout
  "40P01", // deadlock_detected
  "53300", // too_many_connections
  "55P03", // lock_not_available, after lock_timeout
  "57014", // query_canceled, after statement_timeout
  "57P01", // admin_shutdown
  "57P02", // crash_shutdown
  "57P03", // cannot_connect_now
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);

/** pg gives its own connection and timeout errors no code. */
const TRANSIENT_ERROR_MESSAGES = new Set([
  "Client has encountered a connection error and is not queryable",
  "Connection terminated due to connection timeout",
  "Connection terminated unexpectedly",
  "Query read timeout",
  "timeout exceeded when trying to connect",
]);

const errorSchema = z.object({ code: z.string().default(""), message: z.string() });

/** Whether a statement failed for a reason that can end by itself, so that a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  const { success, data } = errorSchema.safeParse(error);
  if (!success) return false;
  return TRANSIENT_ERROR_CODES.has(data.code) || TRANSIENT_ERROR_MESSAGES.has(data.message);
}
