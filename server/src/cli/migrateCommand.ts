import type { Command } from "commander";
import { migrateAndIndex } from "../migrateAndIndex.ts";
import { readDatabaseUrl } from "./commandContext.ts";

export function addMigrateCommand(program: Command): void {
  program
    .command("migrate")
    .description("apply pending database migrations")
    .action(async () => {
      const migrationNames = await migrateAndIndex(readDatabaseUrl());
      for (const name of migrationNames) console.log(`Applied ${name}`);
      console.log("The database is up to date.");
    });
}
