import type { Sql } from "sql-template-tag";
import { splitIntoBatches } from "../collections.ts";
import { executeStatement, type Database } from "./query.ts";

/** Runs one statement for each batch of `items`, and creates it while the previous one runs. */
export async function executeInBatches<Item>(
  db: Database,
  items: Item[],
  createStatement: (batch: Item[]) => Sql,
): Promise<void> {
  let runningStatement: Promise<unknown> | undefined;
  try {
    for (const batch of splitIntoBatches(items)) {
      const statement = createStatement(batch);
      await runningStatement;
      runningStatement = executeStatement(db, statement);
    }
  } finally {
    // Also when createStatement throws: an unhandled rejection would end the process.
    await runningStatement;
  }
}
