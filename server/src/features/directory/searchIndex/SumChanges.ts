import sql, { raw, type Sql } from "sql-template-tag";
import { executeInBatches } from "../../../db/executeInBatches.ts";
import type { Database } from "../../../db/query.ts";

/** PostgreSQL text cannot contain it. */
const KEY_SEPARATOR = "\0";

/** `values` are in the order of the table's keyColumns. A single text value is its own key. */
export function createKey(...values: (string | number | boolean)[]): string {
  return values.join(KEY_SEPARATOR);
}

export function splitKey(key: string): string[] {
  return key.split(KEY_SEPARATOR);
}

/** Collects amounts to add to a table of sums, so that each row is written once. */
export class SumChanges {
  private readonly sumsByKey = new Map<string, number[]>();

  constructor(
    private readonly table: string,
    private readonly keyColumns: string[],
    private readonly sumColumns: string[],
  ) {}

  /** `amounts` are in the order of sumColumns. */
  add(key: string, amounts: number[]): void {
    const sums = this.sumsByKey.get(key);
    if (!sums) {
      this.sumsByKey.set(key, amounts.slice());
      return;
    }
    for (let index = 0; index < sums.length; index++) {
      sums[index] = (sums[index] ?? 0) + (amounts[index] ?? 0);
    }
  }

  /**
   * Returns the keys of the written rows. A row whose amounts cancel out is neither written nor
   * locked, and the others are locked in key order, which prevents deadlocks.
   */
  async save(db: Database): Promise<string[]> {
    const keys = [...this.sumsByKey.keys()].filter((key) =>
      this.getSums(key).some((sum) => sum !== 0),
    );
    await executeInBatches(db, keys.sort(), (batch) => this.createUpsert(batch));
    return keys;
  }

  private getSums(key: string): number[] {
    return this.sumsByKey.get(key) ?? [];
  }

  private createUpsert(keys: string[]): Sql {
    const columns = [...this.keyColumns, ...this.sumColumns];
    const rows = keys.map((key) => {
      const values = [...splitKey(key), ...this.getSums(key)];
      const row: Record<string, unknown> = {};
      for (const [index, column] of columns.entries()) row[column] = values[index];
      return row;
    });
    const additions = this.sumColumns.map(
      (column) => `${column} = total.${column} + excluded.${column}`,
    );
    return sql`
      INSERT INTO ${raw(this.table)} AS total (${raw(columns.join())})
      SELECT ${raw(columns.join())}
      FROM json_populate_recordset(NULL::${raw(this.table)}, ${JSON.stringify(rows)})
      ON CONFLICT ON CONSTRAINT ${raw(`${this.table}_pkey`)} DO UPDATE SET ${raw(additions.join())}`;
  }
}
