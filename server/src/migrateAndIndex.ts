import { runWithMaintenancePool } from "./db/maintenancePool.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { isSearchIndexMissing } from "./features/directory/searchIndex/queries.ts";
import { rebuildSearchIndex } from "./features/directory/searchIndex/refreshSearchIndex.ts";

/**
 * Applies the pending migrations and returns their names. SQL cannot compute the search index, so a
 * migration that changes it leaves it empty, and it is rebuilt here.
 */
export async function migrateAndIndex(databaseUrl: string): Promise<string[]> {
  const migrationNames = await migrateDatabase(databaseUrl);
  await runWithMaintenancePool(databaseUrl, async (pool) => {
    if (await isSearchIndexMissing(pool)) await rebuildSearchIndex(pool);
  });
  return migrationNames;
}
