import type { TestProject } from "vitest/node";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../dev/databases.ts";
import { readDevSettings } from "../dev/settings.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { exitWithError } from "../src/errors/OperatorError.ts";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Creates the migrated database that each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `hakwongil_test_${process.pid}`;
  const templateUrl = replaceDatabaseName(readDevSettings().DATABASE_URL, templateName);
  await createDatabaseIfMissing(templateUrl).catch(exitWithError);
  await migrateDatabase(templateUrl);
  project.provide("templateDatabaseUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
