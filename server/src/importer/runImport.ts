import type { Database } from "../db/query.ts";
import { runInTransaction } from "../db/transaction.ts";
import type { OperatorContext } from "../dependencies.ts";
import { refreshAreaPositions } from "../features/directory/regions/queries.ts";
import { TotalChanges } from "../features/directory/searchIndex/TotalChanges.ts";
import type { ImportReport } from "./ImportReport.ts";
import {
  analyzeDirectoryTables,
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
  /** Saved last, because a director's save waits for the locks on the totals. */
  totalChanges: TotalChanges;
}

const MIN_LARGE_IMPORT_ACADEMY_COUNT = 1000;

/** Runs all writes of an import in one transaction, so readers see all of it or none of it. */
export async function runImportTransaction(
  context: ImportContext,
  report: ImportReport,
  writeChanges: (transaction: ImportTransaction) => Promise<void>,
): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    const totalChanges = new TotalChanges();
    await prepareImportTransaction(db);
    await writeChanges({ db, startedAt: context.clock.now(), report, totalChanges });

    report.showProgress("Updating the search index");
    await flushNameTokenIndex(db);
    await totalChanges.save(db);
    // A dong's point can change without a change to any academy.
    if (report.records.addedCount + report.records.changedCount > 0) await refreshAreaPositions(db);
  });

  const { addedCount, changedCount, closedCount } = report.academies;
  if (addedCount + changedCount + closedCount >= MIN_LARGE_IMPORT_ACADEMY_COUNT) {
    await analyzeDirectoryTables(context.pool);
  }
}
