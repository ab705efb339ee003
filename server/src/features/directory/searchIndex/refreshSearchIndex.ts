import { splitIntoBatches } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import { lockAcademies } from "./queries.ts";
import { createIndexRows } from "./indexRows.ts";
import { listPublishedAcademies, listSearchEntries, replaceIndexRows } from "./queries.ts";
import { TotalChanges } from "./TotalChanges.ts";

/** Recomputes the rows of academies that the caller has locked. The caller saves `totalChanges`. */
export async function refreshIndexRows(
  db: Database,
  academyIds: string[],
  totalChanges: TotalChanges,
): Promise<void> {
  for (const batch of splitIntoBatches(academyIds)) {
    const rows = createIndexRows(await listPublishedAcademies(db, batch));
    totalChanges.removeEntries(await listSearchEntries(db, batch));
    totalChanges.addEntries(rows.entries);
    await replaceIndexRows(db, batch, rows);
  }
}

/**
 * Recomputes every derived row of the academies. Call it in the transaction that changed their
 * name, status, region, position, subjects, grades, capacity, rating or courses.
 *
 * Call it once and last: it locks rows in a fixed order, which prevents deadlocks, and the locks on
 * the shared totals last until the commit.
 */
export async function refreshSearchIndex(db: Database, academyIds: string[]): Promise<void> {
  if (academyIds.length === 0) return;

  const totalChanges = new TotalChanges();
  await lockAcademies(db, academyIds);
  await refreshIndexRows(db, [...new Set(academyIds)], totalChanges);
  await totalChanges.save(db);
}
