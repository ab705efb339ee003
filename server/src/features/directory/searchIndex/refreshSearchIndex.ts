import type { Pool } from "pg";
import { splitIntoBatches } from "../../../collections.ts";
import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { listEnclosingAreas } from "../regions/areaKeys.ts";
import {
  listDongKeys,
  lockAreas,
  replaceAverages,
  replacePriceRanges,
  updateAreasFromDongs,
  updateDongs,
  upsertAreas,
} from "./areaQueries.ts";
import { createAreaRow, createPriceRows } from "./indexRows.ts";
import { applyOwnerCoverage } from "./ownerCoverage.ts";
import {
  analyzeSearchIndex,
  flushTextIndex,
  listAcademyIds,
  listPublishedAcademies,
  lockAcademies,
  replacePrices,
  replaceSearchEntries,
} from "./queries.ts";

/** Spans several INSERT statements, so that Node computes the next one's rows while one runs. */
const ACADEMIES_PER_READ = 2500;

/**
 * Recomputes the academies' own search entries and prices, and returns the dongs and subjects that
 * they had or have. Enough by itself after a change that affects no area: a rating or an owner.
 */
export async function refreshAcademyRows(db: Database, academyIds: string[]) {
  const dongKeys = new Set<string>();
  const subjects = new Set<string>();
  await lockAcademies(db, academyIds);
  for (const batch of splitIntoBatches(academyIds, ACADEMIES_PER_READ)) {
    const academies = (await listPublishedAcademies(db, batch)).map(applyOwnerCoverage);
    const openAcademies = academies.filter(({ status }) => status === "open");
    const prices = academies.flatMap(createPriceRows);
    for (const dongKey of await replaceSearchEntries(db, batch, openAcademies)) {
      dongKeys.add(dongKey);
    }
    for (const subject of await replacePrices(db, batch, prices)) subjects.add(subject);
  }
  await flushTextIndex(db);
  return { dongKeys: [...dongKeys], subjects: [...subjects] };
}

/** Recomputes the counts and points of the dongs and of the areas above them, and returns their keys. */
async function refreshAreas(db: Database, dongKeys: string[]): Promise<string[]> {
  const areas = dongKeys.flatMap(listEnclosingAreas);
  const areaKeys = [...new Set(areas.map((area) => area.key))];
  await lockAreas(db);
  await upsertAreas(db, areas.map(createAreaRow));
  await updateDongs(db, dongKeys);
  await updateAreasFromDongs(db, areaKeys);
  return areaKeys;
}

/** Call it after `regions` changed: a dong's point can move without a change to any academy. */
export async function refreshAreaPositions(db: Database): Promise<void> {
  await refreshAreas(db, await listDongKeys(db));
}

/**
 * Recomputes every row that is derived from the academies, one batch in memory at a time. Call it in
 * the transaction that changed them, once and last: its lock on the areas lasts until the commit.
 */
export async function refreshSearchIndex(db: Database, academyIds: string[]): Promise<void> {
  if (academyIds.length === 0) return;

  const { dongKeys, subjects } = await refreshAcademyRows(db, academyIds);
  const areaKeys = await refreshAreas(db, dongKeys);
  await replaceAverages(db, { areaKeys, subjects });
  await replacePriceRanges(db, { areaKeys, subjects });
}

/** Returns the number of academies. Searches read the earlier rows until the rebuild commits. */
export async function rebuildSearchIndex(pool: Pool): Promise<number> {
  const academyIds = await listAcademyIds(pool);
  await runInTransaction(pool, (db) => refreshSearchIndex(db, academyIds));
  await analyzeSearchIndex(pool);
  return academyIds.length;
}
