import { OperatorError } from "../errors/OperatorError.ts";

const PROGRESS_INTERVAL_ROW_COUNT = 20_000;

export interface WriteCounts {
  addedCount: number;
  changedCount: number;
}

function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

/** Collects the counts of one import. */
export class ImportReport {
  rowCount = 0;
  skippedRowCount = 0;
  /** The source's own entities: directory records, tuition schedules, buildings or regions. */
  readonly records = { addedCount: 0, changedCount: 0 };
  readonly academies = { addedCount: 0, changedCount: 0, closedCount: 0 };
  readonly skippedRowsByReason = new Map<string, { count: number; firstLocation: string }>();
  readonly warnings: string[] = [];

  constructor(readonly showProgress: (message: string) => void) {}

  countRow(sourceLabel: string): void {
    this.rowCount += 1;
    if (this.rowCount % PROGRESS_INTERVAL_ROW_COUNT === 0) {
      this.showProgress(`Reading ${sourceLabel}: ${formatCount(this.rowCount)} rows`);
    }
  }

  countSkippedRow(reason: string, location: string): void {
    this.skippedRowCount += 1;
    const skippedRows = this.skippedRowsByReason.get(reason);
    if (skippedRows) skippedRows.count += 1;
    else this.skippedRowsByReason.set(reason, { count: 1, firstLocation: location });
  }

  countRecords({ addedCount, changedCount }: WriteCounts): void {
    this.records.addedCount += addedCount;
    this.records.changedCount += changedCount;
  }

  /** Throws when every row that was read was skipped. */
  checkValidRowCount(): void {
    if (this.rowCount > this.skippedRowCount) return;
    throw new OperatorError(`No row is valid. Nothing was imported.\n${this.formatRowCounts()}`);
  }

  formatRowCounts(): string {
    return [
      `Rows: ${formatCount(this.rowCount)} read, ${formatCount(this.skippedRowCount)} skipped`,
      ...Array.from(
        this.skippedRowsByReason,
        ([reason, { count, firstLocation }]) =>
          `  ${formatCount(count)}: ${reason} (first at ${firstLocation})`,
      ),
    ].join("\n");
  }

  formatSummary(recordLabel: string): string {
    const formatWrites = ({ addedCount, changedCount }: WriteCounts) =>
      `${formatCount(addedCount)} added, ${formatCount(changedCount)} changed`;
    return [
      this.formatRowCounts(),
      `${recordLabel}: ${formatWrites(this.records)}`,
      `Academies: ${formatWrites(this.academies)}, ${formatCount(this.academies.closedCount)} closed`,
      ...this.warnings.map((warning) => `Warning: ${warning}`),
    ].join("\n");
  }
}
