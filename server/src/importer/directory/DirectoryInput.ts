import { appendToGroup } from "../../collections.ts";
import type { Row } from "../files/columns.ts";
import { SkippedRow, type RowReader } from "../files/readRows.ts";
import { OFFICE_CODES } from "../parsers/provinces.ts";
import { removeNumberFormat } from "../parsers/values.ts";
import { getLaterDate, UNKNOWN_DATE, type ImportDates } from "../sourceDate.ts";
import {
  parseDirectoryRow,
  REQUIRED_DIRECTORY_COLUMNS,
  type DirectoryRecord,
} from "./directoryRecord.ts";

interface Source {
  listedDate: string;
  recordsByOffice: Map<string, DirectoryRecord[]>;
}

/** Holds the rows of a directory import until every source has been read without an error. */
export class DirectoryInput {
  private readonly sources: Source[] = [];
  /** The key is "" for rows with no valid office code. */
  private readonly skippedNumbersByOffice = new Map<string, string[]>();

  /**
   * Returns the reader of one more source. A source is as recent as its most recently updated row,
   * or as `downloadDate`.
   */
  addSource(dates: ImportDates, downloadDate = UNKNOWN_DATE): RowReader<DirectoryRecord> {
    const source: Source = { listedDate: downloadDate, recordsByOffice: new Map() };
    this.sources.push(source);
    return {
      requiredColumns: REQUIRED_DIRECTORY_COLUMNS,
      parseRow: (row) => this.parseRow(row, dates),
      onValue(record) {
        source.listedDate = getLaterDate(source.listedDate, record.sourceDate);
        appendToGroup(source.recordsByOffice, record.officeCode, record);
      },
    };
  }

  hasRecords(officeCode: string): boolean {
    return this.sources.some((source) => source.recordsByOffice.has(officeCode));
  }

  /** Returns the office's records and releases them: the nationwide rows take over 100 MB. */
  takeRecords(officeCode: string): DirectoryRecord[] {
    return this.sources.flatMap(({ listedDate, recordsByOffice }) => {
      const records = recordsByOffice.get(officeCode) ?? [];
      recordsByOffice.delete(officeCode);
      return records.map((record) => ({
        ...record,
        sourceDate: record.sourceDate === UNKNOWN_DATE ? listedDate : record.sourceDate,
        lastListedDate: listedDate,
      }));
    });
  }

  /** An invalid row still shows that its academy exists, so a refresh must not close it. */
  listSkippedNumbers(officeCode: string): string[] {
    return [officeCode, ""].flatMap((key) => this.skippedNumbersByOffice.get(key) ?? []);
  }

  private parseRow(row: Row, dates: ImportDates): DirectoryRecord | SkippedRow {
    const record = parseDirectoryRow(row, dates);
    if (record instanceof SkippedRow && row.registrationNumber) {
      const officeCode = OFFICE_CODES.find((code) => code === row.officeCode) ?? "";
      appendToGroup(
        this.skippedNumbersByOffice,
        officeCode,
        removeNumberFormat(row.registrationNumber),
      );
    }
    return record;
  }
}
