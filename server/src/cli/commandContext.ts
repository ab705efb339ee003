import { runWithConnection } from "../db/connect.ts";
import { createPool } from "../db/pool.ts";
import type { Dependencies } from "../dependencies.ts";
import { databaseSettingsSchema, parseSettings, readEnvironment } from "../settings.ts";
import { systemClock } from "../time/clock.ts";

export type CommandContext = Pick<Dependencies, "pool" | "clock">;

export function readDatabaseUrl(): string {
  return parseSettings(databaseSettingsSchema, readEnvironment()).DATABASE_URL;
}

/** Runs an operator command on a pool with no statement timeout, then closes the pool. */
export async function runCommand(command: (context: CommandContext) => Promise<void>) {
  const databaseUrl = readDatabaseUrl();
  // Reports an unreachable server before the command reads any file.
  await runWithConnection(databaseUrl, () => Promise.resolve());

  const pool = createPool({
    databaseUrl,
    statementTimeoutMs: 0,
    onConnectionError: (error) => console.error(error.message),
  });
  try {
    await command({ pool, clock: systemClock });
  } finally {
    await pool.end();
  }
}
