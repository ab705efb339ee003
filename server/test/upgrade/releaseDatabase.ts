import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { onTestFinished } from "vitest";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../../dev/databases.ts";
import { readDevSettings } from "../../dev/settings.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { createPool } from "../../src/db/pool.ts";
import { migrateAndIndex } from "../../src/migrateAndIndex.ts";
import { dumpTables } from "../dumpTables.ts";

const MIGRATION_COUNTS = { "1.0.0": 22, "1.1.0": 27 };
const MIGRATION_COUNT_OF_1_2_0 = 79;

export type ReleaseVersion = keyof typeof MIGRATION_COUNTS;
export type ReleaseDatabase = Awaited<ReturnType<typeof createEmptyReleaseDatabase>>;

/** Creates a database with the schema of `version`. It is dropped when the test finishes. */
export async function createEmptyReleaseDatabase(version: ReleaseVersion) {
  const databaseName = `hakwongil_test_upgrade_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(readDevSettings().DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const db = createPool({ databaseUrl, onConnectionError() {} });
  onTestFinished(async () => {
    await db.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(databaseUrl, MIGRATION_COUNTS[version]);
  return { db, databaseUrl };
}

/** Also loads `<version>.sql`, the rows that the code of `version` wrote. */
export async function createReleaseDatabase(version: ReleaseVersion) {
  const database = await createEmptyReleaseDatabase(version);
  await database.db.query(await readFile(new URL(`${version}.sql`, import.meta.url), "utf8"));
  // The student's second phone. The upgrade keeps one session, which familyAccess.test.ts covers.
  await database.db.query("DELETE FROM sessions WHERE issued_by_user_id IS NOT NULL");
  return database;
}

/** The rows of 1.1.0.sql, as version 1.2.0 upgraded them. */
export async function createDatabaseOf1_2_0() {
  const database = await createReleaseDatabase("1.1.0");
  const count = MIGRATION_COUNT_OF_1_2_0 - MIGRATION_COUNTS["1.1.0"];
  await migrateDatabase(database.databaseUrl, count);
  return database;
}

/** Runs the remaining migrations, and returns the rows of every table from before them. */
export async function upgradeDatabase({ db, databaseUrl }: ReleaseDatabase) {
  const tablesBefore = await dumpTables(db);
  await migrateAndIndex(databaseUrl);
  return { db, tablesBefore };
}
