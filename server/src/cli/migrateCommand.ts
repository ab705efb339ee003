import type { Command } from "commander";
import { migrateDatabase } from "../db/migrate.ts";
import { readDatabaseUrl } from "./commandContext.ts";

export function addMigrateCommand(program: Command): void {
  program
    .command("migrate")
    .description("apply pending database migrations")
    .action(async () => {
      const migrationNames = await migrateDatabase(readDatabaseUrl());
      for (const name of migrationNames) console.log(`Applied ${name}`);
      console.log("The database is up to date.");
    });
}
