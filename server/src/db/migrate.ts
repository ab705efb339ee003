import { fileURLToPath } from "node:url";
import { Logger, runMigrations as runJobQueueMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import { runWithConnection } from "./connect.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

const discardLogMessage = () => undefined;

/** Applies up to `count` pending migrations and returns their names. Concurrent callers wait. */
export async function migrateDatabase(databaseUrl: string, count = Infinity): Promise<string[]> {
  const migrations = await runWithConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      count,
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: discardLogMessage,
    }),
  );
  await runJobQueueMigrations({
    connectionString: databaseUrl,
    logger: new Logger(() => discardLogMessage),
  });
  return migrations.map((migration) => migration.name);
}
