import pg from "pg";
import { OperatorError } from "../errors/OperatorError.ts";
import { CONNECTION_TIMEOUT_MS } from "./pool.ts";

/** A host name with several addresses fails with an AggregateError, whose own message is empty. */
function describeCause(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeCause).join(", ");
  return error instanceof Error ? error.message : String(error);
}

async function openConnection(databaseUrl: string): Promise<pg.Client> {
  try {
    // The constructor throws too: it parses the URL and reads the certificate files that it names.
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new OperatorError(
      `Cannot connect to PostgreSQL: ${describeCause(error)}\n` +
        "Check DATABASE_URL in the environment or in server/.env (see server/.env.example).",
    );
  }
}

/** Runs `callback` on a connection of its own. A failed connection throws an OperatorError. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await openConnection(databaseUrl);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
