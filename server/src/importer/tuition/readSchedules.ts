import { COLUMN_ALIASES, type Column, type Row } from "../files/columns.ts";
import { readFileRows } from "../files/readRows.ts";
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

/** Returns one schedule for each academy of the file. */
export async function readSchedules(path: string, dates: ImportDates, report: ImportReport) {
  const schedulesByKey = new Map<string, TuitionSchedule>();
  const exportSerialNumbers: (number | null)[] = [];
  const unreadableColumns = new Set<Column>();
  let academyCells: Pick<Row, "name" | "address"> = {};
  let fileDate = UNKNOWN_DATE;

  /** An export states no date of its own, but it is at least as recent as its latest fee change. */
  function trackExportRow(row: Row) {
    const feeDate = parseDate(row.feeDate);
    if (feeDate && feeDate <= dates.today) fileDate = getLaterDate(fileDate, feeDate);
    exportSerialNumbers.push(parseWholeNumber(row.serialNumber));
  }

  function reportUnreadableCells(row: Row) {
    for (const column of listUnreadableColumns(row)) {
      if (unreadableColumns.has(column)) continue;
      unreadableColumns.add(column);
      report.warnings.push(
        `${path}: ${COLUMN_ALIASES[column][0]} was ignored where it is not a number, such as "${row[column]}".`,
      );
    }
  }

  function parseRow(row: Row) {
    reportUnreadableCells(row);
    if (row.feeDate !== undefined) trackExportRow(row);
    // Where an academy's cells are merged across its courses, only the first row has their text.
    const isContinuation = !row.name && !row.address && Boolean(row.courseName);
    if (!isContinuation) academyCells = { name: row.name, address: row.address };
    return parseTuitionRow({ ...row, ...academyCells }, dates);
  }

  function addCourses(incoming: TuitionSchedule) {
    const key = `${incoming.sido}|${incoming.matchKey}`;
    const schedule = schedulesByKey.get(key) ?? { ...incoming, courses: [] };
    schedule.courses.push(...incoming.courses);
    schedule.instructorCount ??= incoming.instructorCount;
    schedule.sourceDate = getLaterDate(schedule.sourceDate, incoming.sourceDate);
    schedulesByKey.set(key, schedule);
    fileDate = getLaterDate(fileDate, incoming.sourceDate);
  }

  const reader = {
    requiredColumns: REQUIRED_TUITION_COLUMNS,
    flattenRows: flattenExportRows,
    parseRow,
    onValue: addCourses,
  };
  await readFileRows(path, reader, report);

  const schedules = Array.from(schedulesByKey.values(), (schedule) =>
    schedule.sourceDate === UNKNOWN_DATE ? { ...schedule, sourceDate: fileDate } : schedule,
  );
  markExportPart(schedules, fillSerialNumbers(exportSerialNumbers));
  return schedules;
}
