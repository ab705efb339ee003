import { appendToGroup } from "../collections.ts";
import type { Row } from "../files/columns.ts";
import { SkippedRow, type RowReader } from "../files/readRows.ts";
import {
  parseDirectoryRow,
  REQUIRED_DIRECTORY_COLUMNS,
  type DirectoryRecord,
} from "./directoryRecord.ts";

/** Holds the rows of a directory import until every source has been read without an error. */
export class DirectoryInput {
  private readonly recordsByOffice = new Map<string, DirectoryRecord[]>();
  private readonly skippedRows: Row[] = [];

  /** Returns a reader that appends the valid rows to `records` and remembers the skipped ones. */
  createReader(records: DirectoryRecord[], defaultDate: string): RowReader<DirectoryRecord> {
    return {
      requiredColumns: REQUIRED_DIRECTORY_COLUMNS,
      parseRow: (row) => {
        const record = parseDirectoryRow(row, defaultDate);
        if (record instanceof SkippedRow) this.skippedRows.push(row);
        return record;
      },
      onValue: (record) => records.push(record),
    };
  }

  /** Adds the records of a source that listed them on `listedDate`. */
  addRecords(records: DirectoryRecord[], listedDate: string): void {
    for (const record of records) {
      record.lastListedDate = listedDate;
      appendToGroup(this.recordsByOffice, record.officeCode, record);
    }
  }

  hasRecords(officeCode: string): boolean {
    return this.recordsByOffice.has(officeCode);
  }

  /** Removes and returns an office's records, which frees their memory once they are saved. */
  takeRecords(officeCode: string): DirectoryRecord[] {
    const records = this.recordsByOffice.get(officeCode) ?? [];
    this.recordsByOffice.delete(officeCode);
    return records;
  }

  /** An invalid row still shows that its academy exists, so a refresh must not close it. */
  getSkippedNumbers(officeCode: string): Set<string> {
    const rows = this.skippedRows.filter((row) => !row.officeCode || row.officeCode === officeCode);
    return new Set(rows.flatMap((row) => row.registrationNumber ?? []));
  }
}
