import pg from "pg";
import { OperatorError } from "../errors/OperatorError.ts";

const CONNECTION_TIMEOUT_MS = 5000;

/** Runs `callback` on a connection of its own. A failed connection throws an OperatorError. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason =
      error instanceof pg.DatabaseError ? `refused the login: ${error.message}` : "is unreachable";
    throw new OperatorError(
      `PostgreSQL at ${client.host}:${client.port} ${reason}.\n` +
        "Set DATABASE_URL in the environment or in server/.env (see server/.env.example).",
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
