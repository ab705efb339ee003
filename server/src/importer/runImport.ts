import type { Database } from "../db/query.ts";
import { runInTransaction } from "../db/transaction.ts";
import type { OperatorContext } from "../dependencies.ts";
import { OperatorError } from "../errors/OperatorError.ts";
import { refreshSearchIndex } from "../features/academies/searchIndex.ts";
import { refreshAreaPositions } from "../features/regions/queries.ts";
import type { ImportReport } from "./ImportReport.ts";
import {
  analyzeListingTables,
  analyzeSearchTables,
  flushNameTokenIndex,
  prepareImportTransaction,
} from "./queries.ts";

export interface ImportContext extends OperatorContext {
  showProgress: (message: string) => void;
}

export interface ImportTransaction {
  db: Database;
  startedAt: Date;
  report: ImportReport;
  /** The academies whose search entries are refreshed before the commit. */
  writtenAcademyIds: string[];
}

const MIN_LARGE_IMPORT_ACADEMY_COUNT = 1000;

/** Runs all writes of an import in one transaction, so readers see all of it or none of it. */
export async function runImportTransaction(
  context: ImportContext,
  report: ImportReport,
  writeChanges: (transaction: ImportTransaction) => Promise<void>,
): Promise<void> {
  if (report.rowCount === report.skippedRowCount) {
    throw new OperatorError(`No row is valid. Nothing was imported.\n${report.formatRowCounts()}`);
  }

  const writtenAcademyIds: string[] = [];
  const isLargeImport = () => writtenAcademyIds.length >= MIN_LARGE_IMPORT_ACADEMY_COUNT;

  await runInTransaction(context.pool, async (db) => {
    await prepareImportTransaction(db);
    await writeChanges({ db, startedAt: context.clock.now(), report, writtenAcademyIds });

    report.showProgress("Updating the search index");
    if (isLargeImport()) await analyzeListingTables(db);
    await refreshSearchIndex(db, writtenAcademyIds);
    await flushNameTokenIndex(db);
    // A dong's point can change without a change to any academy.
    if (report.records.addedCount + report.records.changedCount > 0) await refreshAreaPositions(db);
  });
  if (!isLargeImport()) return;

  // After the commit, because a director's save waits for the locks on the area totals.
  await runInTransaction(context.pool, async (db) => {
    await prepareImportTransaction(db);
    await analyzeSearchTables(db);
  });
}
