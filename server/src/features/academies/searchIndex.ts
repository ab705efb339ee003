import sql from "sql-template-tag";
import type { Database } from "../../db/query.ts";
import { refreshAreaPositions } from "../regions/queries.ts";
import { replaceSearchEntries } from "./entryIndexQueries.ts";
import { replaceAcademyPrices } from "./priceIndexQueries.ts";
import { lockAcademies } from "./queries.ts";

/**
 * Recomputes every derived row of the academies. Call it in the transaction that changed their
 * name, status, region, position, subjects, grades, capacity, rating or courses.
 *
 * Call it once and last: it locks rows in a fixed order, which prevents deadlocks, and the locks on
 * the shared totals last until the commit.
 */
export async function refreshSearchIndex(db: Database, academyIds: string[]): Promise<void> {
  if (academyIds.length === 0) return;

  const ids = sql`SELECT unnest(${academyIds}::uuid[])`;
  await lockAcademies(db, academyIds);
  await replaceAcademyPrices(db, ids);
  const changedAreaKeys = await replaceSearchEntries(db, ids);
  if (changedAreaKeys.length > 0) await refreshAreaPositions(db, changedAreaKeys);
}
