import { runWithConnection } from "../db/connect.ts";
import { runWithMaintenancePool } from "../db/maintenancePool.ts";
import type { OperatorContext } from "../dependencies.ts";
import {
  databaseSettingsSchema,
  parseSettings,
  readEnvironment,
  serverSettingsSchema,
} from "../settings.ts";
import { systemClock } from "../time/clock.ts";

export function readDatabaseUrl(): string {
  return parseSettings(databaseSettingsSchema, readEnvironment()).DATABASE_URL;
}

export function readKeySettings() {
  return parseSettings(serverSettingsSchema.pick({ SECRET_KEY: true }), readEnvironment());
}

export async function runCommand(command: (context: OperatorContext) => Promise<void>) {
  const databaseUrl = readDatabaseUrl();
  // Reports an unreachable server before the command reads any file.
  await runWithConnection(databaseUrl, () => Promise.resolve());
  await runWithMaintenancePool(databaseUrl, (pool) => command({ pool, clock: systemClock }));
}
