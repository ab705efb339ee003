import type { Database } from "../db/query.ts";
import { runInTransaction } from "../db/transaction.ts";
import type { OperatorContext } from "../dependencies.ts";
import {
  refreshAreaPositions,
  refreshSearchIndex,
} from "../features/directory/searchIndex/refreshSearchIndex.ts";
import type { ImportReport } from "./ImportReport.ts";
import { analyzeDirectoryTables, prepareImportTransaction } from "./queries.ts";

export interface ImportContext extends OperatorContext {
  showProgress: (message: string) => void;
}

export interface ImportTransaction {
  db: Database;
  startedAt: Date;
  report: ImportReport;
  /** The academies that the import added or changed. Their search index is refreshed last. */
  changedAcademyIds: string[];
}

const MIN_LARGE_IMPORT_ACADEMY_COUNT = 1000;

/** Runs all writes of an import in one transaction, so readers see all of it or none of it. */
export async function runImportTransaction(
  context: ImportContext,
  report: ImportReport,
  writeChanges: (transaction: ImportTransaction) => Promise<void>,
): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    const changedAcademyIds: string[] = [];
    await prepareImportTransaction(db);
    await writeChanges({ db, startedAt: context.clock.now(), report, changedAcademyIds });

    report.showProgress("Updating the search index");
    await refreshSearchIndex(db, changedAcademyIds);
    // A dong's point can change without a change to any academy.
    if (report.records.addedCount + report.records.changedCount > 0) await refreshAreaPositions(db);
  });

  const { addedCount, changedCount, closedCount } = report.academies;
  if (addedCount + changedCount + closedCount >= MIN_LARGE_IMPORT_ACADEMY_COUNT) {
    await analyzeDirectoryTables(context.pool);
  }
}
