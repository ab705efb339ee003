import { OperatorError } from "../errors/OperatorError.ts";
import type { Clock } from "../time/clock.ts";
import { formatSeoulDate } from "../time/seoulTime.ts";
import type { Row } from "./files/columns.ts";
import { SkippedRow } from "./files/readRows.ts";
import { parseDate } from "./parsers/values.ts";

/**
 * The date of a file that states none. It is before every date, in PostgreSQL and as text, so any
 * dated file replaces what an undated one added.
 */
export const UNKNOWN_DATE = "-infinity";

export interface FileImportOptions {
  /** YYYY-MM-DD. Dates the rows that have no update date of their own. */
  sourceDate?: string;
}

export interface ImportDates {
  today: string;
  defaultDate: string;
}

export function getImportDates(clock: Clock, options: FileImportOptions = {}): ImportDates {
  return { today: formatSeoulDate(clock.now()), defaultDate: options.sourceDate ?? UNKNOWN_DATE };
}

/** A future date would make every later source look older, so its row is skipped. */
export function parseRowDate(row: Row, { today, defaultDate }: ImportDates): string | SkippedRow {
  if (!row.updateDate) return defaultDate;
  const date = parseDate(row.updateDate);
  if (!date) return new SkippedRow("수정일자 is not a year-month-day date");
  return date <= today ? date : new SkippedRow("수정일자 is in the future");
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getKnownDate(date: string): string | null {
  return date === UNKNOWN_DATE ? null : date;
}

/** An undated file may be older than the stored data, so it can only add records. */
export function createUndatedFileError(change: string): OperatorError {
  return new OperatorError(
    `The file has no update date (수정일자) and would ${change}. Nothing was imported. ` +
      "Repeat the command with the date of the data: --source-date YYYY-MM-DD.",
  );
}
