import type { Clock } from "../time/clock.ts";
import { formatSeoulDate } from "../time/seoulTime.ts";
import type { Row } from "./files/columns.ts";
import { SkippedRow } from "./files/readRows.ts";
import { parseDate } from "./parsers/values.ts";

export interface FileImportOptions {
  /** YYYY-MM-DD. Dates the rows that have no update date of their own. */
  sourceDate?: string;
}

export interface ImportDates {
  today: string;
  defaultDate: string;
}

export function getImportDates(clock: Clock, options: FileImportOptions = {}): ImportDates {
  const today = formatSeoulDate(clock.now());
  return { today, defaultDate: options.sourceDate ?? today };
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
