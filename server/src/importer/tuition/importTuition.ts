import { groupItems, splitIntoBatches } from "../../collections.ts";
import type { Row } from "../files/columns.ts";
import { readFileRows } from "../files/readRows.ts";
import { ImportReport } from "../ImportReport.ts";
import { publishProvince } from "../listings/publishListings.ts";
import { PROVINCES } from "../parsers/provinces.ts";
import { runImportTransaction, type ImportContext } from "../runImport.ts";
import {
  getImportDates,
  getLaterDate,
  type FileImportOptions,
  type ImportDates,
} from "../sourceDate.ts";
import { upsertTuitionSchedules } from "./queries.ts";
import { parseTuitionRow, REQUIRED_TUITION_COLUMNS, type TuitionSchedule } from "./tuitionRow.ts";

async function readSchedules(path: string, dates: ImportDates, report: ImportReport) {
  const schedulesByKey = new Map<string, TuitionSchedule>();
  let academyCells: Pick<Row, "name" | "address"> = {};

  function parseRow(row: Row) {
    // Where an academy's cells are merged across its courses, only the first row has their text.
    const isContinuation = !row.name && !row.address && Boolean(row.courseName);
    if (!isContinuation) academyCells = { name: row.name, address: row.address };
    return parseTuitionRow({ ...row, ...academyCells }, dates);
  }

  function addCourses(incoming: TuitionSchedule) {
    const key = `${incoming.sido}|${incoming.matchKey}`;
    const schedule = schedulesByKey.get(key) ?? { ...incoming, courses: [] };
    schedule.courses.push(...incoming.courses);
    schedule.sourceDate = getLaterDate(schedule.sourceDate, incoming.sourceDate);
    schedulesByKey.set(key, schedule);
  }

  const reader = { requiredColumns: REQUIRED_TUITION_COLUMNS, parseRow, onValue: addCourses };
  await readFileRows(path, reader, report);
  return schedulesByKey;
}

/** Imports education office tuition files, which have one row for each course. */
export async function importTuition(
  context: ImportContext,
  paths: string[],
  options: FileImportOptions = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const dates = getImportDates(context.clock, options);

  const schedulesByKey = new Map<string, TuitionSchedule>();
  for (const path of paths) {
    for (const [key, schedule] of await readSchedules(path, dates, report)) {
      const previous = schedulesByKey.get(key);
      if (!previous || previous.sourceDate <= schedule.sourceDate)
        schedulesByKey.set(key, schedule);
    }
  }
  const schedulesBySido = groupItems(schedulesByKey.values(), (schedule) => schedule.sido);

  await runImportTransaction(context, report, async (transaction) => {
    for (const province of PROVINCES) {
      const schedules = schedulesBySido.get(province.sido);
      if (!schedules) continue;

      for (const batch of splitIntoBatches(schedules)) {
        report.countRecords(await upsertTuitionSchedules(transaction.db, batch));
      }
      const records = await publishProvince(transaction, province);
      const matchKeys = new Set(records.map((record) => record.matchKey));
      const unmatchedCount = schedules.filter(({ matchKey }) => !matchKeys.has(matchKey)).length;
      if (unmatchedCount > 0) {
        report.warnings.push(
          `${unmatchedCount} of ${schedules.length} tuition schedules in ${province.sido} match ` +
            "no academy by name and address. They apply once the directory lists the academy.",
        );
      }
    }
  });
  return report;
}
