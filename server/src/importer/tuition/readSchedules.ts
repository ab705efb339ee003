import { COLUMN_ALIASES, type Column, type Row } from "../files/columns.ts";
import { readFileRows, type RowReader } from "../files/readRows.ts";
import type { ImportReport } from "../ImportReport.ts";
import { parseDate, parseWholeNumber } from "../parsers/values.ts";
import { getLaterDate, UNKNOWN_DATE, type ImportDates } from "../sourceDate.ts";
import { flattenExportRows } from "./flattenExportRows.ts";
import {
  listUnreadableColumns,
  parseTuitionRow,
  REQUIRED_TUITION_COLUMNS,
  type TuitionSchedule,
} from "./tuitionRow.ts";

/** The cells of a row in the national service's export that describe the file. */
interface ExportRow {
  serialNumber: number | null;
  feeDate: string;
}

/** An export numbers its courses consecutively, so an empty 순번 follows from the others. */
function fillSerialNumbers(serialNumbers: (number | null)[]): number[] {
  const knownIndex = serialNumbers.findIndex(Boolean);
  const knownNumber = serialNumbers[knownIndex];
  if (!knownNumber) return [];
  return serialNumbers.map(
    (serialNumber, index) => serialNumber ?? knownNumber + index - knownIndex,
  );
}

/** Only the first and the last academy of an export can continue in another part. */
function markExportPart(schedules: TuitionSchedule[], serialNumbers: number[]): void {
  const firstSerialNumber = serialNumbers.at(0);
  const lastSerialNumber = serialNumbers.at(-1);
  if (!firstSerialNumber || !lastSerialNumber) return;

  for (const { courses, sourceDate } of [...schedules.slice(0, 1), ...schedules.slice(-1)]) {
    for (const course of courses) course.part = { firstSerialNumber, lastSerialNumber, sourceDate };
  }
}

function parseExportRow(row: Row, today: string): ExportRow {
  const feeDate = parseDate(row.feeDate);
  return {
    serialNumber: parseWholeNumber(row.serialNumber),
    feeDate: feeDate && feeDate <= today ? feeDate : UNKNOWN_DATE,
  };
}

/** An export states no date of its own, but it is at least as recent as its latest fee change. */
function fillSourceDates(schedules: TuitionSchedule[], exportRows: ExportRow[]): TuitionSchedule[] {
  const fileDate = [
    ...schedules.map(({ sourceDate }) => sourceDate),
    ...exportRows.map(({ feeDate }) => feeDate),
  ].reduce(getLaterDate, UNKNOWN_DATE);
  return schedules.map((schedule) =>
    schedule.sourceDate === UNKNOWN_DATE ? { ...schedule, sourceDate: fileDate } : schedule,
  );
}

function mergeSchedule(schedulesByKey: Map<string, TuitionSchedule>, incoming: TuitionSchedule) {
  const key = `${incoming.sido}|${incoming.matchKey}`;
  const schedule = schedulesByKey.get(key) ?? { ...incoming, courses: [] };
  schedule.courses.push(...incoming.courses);
  schedule.instructorCount ??= incoming.instructorCount;
  schedule.sourceDate = getLaterDate(schedule.sourceDate, incoming.sourceDate);
  schedulesByKey.set(key, schedule);
}

/** Returns a function that warns once for each column with a cell that is not a number. */
function createUnreadableCellReporter(path: string, report: ImportReport) {
  const reportedColumns = new Set<Column>();
  return function reportUnreadableCells(row: Row): void {
    for (const column of listUnreadableColumns(row)) {
      if (reportedColumns.has(column)) continue;
      reportedColumns.add(column);
      report.warnings.push(
        `${path}: ${COLUMN_ALIASES[column][0]} was ignored where it is not a number, such as "${row[column]}".`,
      );
    }
  };
}

/** Where an academy's cells are merged across its courses, only the first row has their text. */
function isContinuationRow(row: Row): boolean {
  return !row.name && !row.address && Boolean(row.courseName);
}

/** Returns one schedule for each academy of the file. */
export async function readSchedules(path: string, dates: ImportDates, report: ImportReport) {
  const reportUnreadableCells = createUnreadableCellReporter(path, report);
  const schedulesByKey = new Map<string, TuitionSchedule>();
  const exportRows: ExportRow[] = [];
  let academyCells: Pick<Row, "name" | "address"> = {};

  const reader: RowReader<TuitionSchedule> = {
    requiredColumns: REQUIRED_TUITION_COLUMNS,
    flattenRows: flattenExportRows,
    parseRow(row) {
      reportUnreadableCells(row);
      if (row.feeDate !== undefined) exportRows.push(parseExportRow(row, dates.today));
      if (!isContinuationRow(row)) academyCells = { name: row.name, address: row.address };
      return parseTuitionRow({ ...row, ...academyCells }, dates);
    },
    onValue: (incoming) => mergeSchedule(schedulesByKey, incoming),
  };
  await readFileRows(path, reader, report);

  const schedules = fillSourceDates([...schedulesByKey.values()], exportRows);
  markExportPart(schedules, fillSerialNumbers(exportRows.map((row) => row.serialNumber)));
  return schedules;
}
