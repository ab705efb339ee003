import pg from "pg";
import { runWithConnection } from "../src/db/connect.ts";

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName = "template0") {
  const name = getDatabaseName(databaseUrl);
  await runWithConnection(replaceDatabaseName(databaseUrl, "postgres"), async (client) => {
    const { rowCount } = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  });
}

export async function dropDatabase(databaseUrl: string) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithConnection(replaceDatabaseName(databaseUrl, "postgres"), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${name}`),
  );
}
