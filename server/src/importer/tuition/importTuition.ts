import { isDeepStrictEqual } from "node:util";
import { appendToGroup } from "../../collections.ts";
import { ImportReport } from "../ImportReport.ts";
import { publishProvince } from "../listings/publishListings.ts";
import { PROVINCES, type Province } from "../parsers/provinces.ts";
import { runImportTransaction, type ImportContext, type ImportTransaction } from "../runImport.ts";
import {
  createUndatedFileError,
  getImportDates,
  UNKNOWN_DATE,
  type FileImportOptions,
} from "../sourceDate.ts";
import { mergeSchedule } from "./mergeSchedule.ts";
import { listTuitionSchedules, upsertTuitionSchedules } from "./queries.ts";
import { readSchedules } from "./readSchedules.ts";
import type { TuitionSchedule } from "./tuitionRow.ts";

async function saveSchedules(
  { db, report }: ImportTransaction,
  sido: string,
  incomingSchedules: TuitionSchedule[],
): Promise<void> {
  const storedSchedules = await listTuitionSchedules(db, sido);
  const storedByKey = new Map(storedSchedules.map((schedule) => [schedule.matchKey, schedule]));
  const mergedByKey = new Map<string, TuitionSchedule>();

  for (const incoming of incomingSchedules) {
    const { matchKey, sourceDate, courses } = incoming;
    const stored = storedByKey.get(matchKey);
    if (stored && sourceDate === UNKNOWN_DATE && !isDeepStrictEqual(stored.courses, courses)) {
      throw createUndatedFileError(`change the tuition of ${matchKey.replaceAll("|", " ")}`);
    }
    mergedByKey.set(matchKey, mergeSchedule(mergedByKey.get(matchKey) ?? stored, incoming));
  }

  const schedulesToWrite = [...mergedByKey.values()].filter(
    (schedule) => !isDeepStrictEqual(schedule, storedByKey.get(schedule.matchKey)),
  );
  await upsertTuitionSchedules(db, schedulesToWrite);
  const changedCount = schedulesToWrite.filter(({ matchKey }) => storedByKey.has(matchKey)).length;
  report.countRecords({ addedCount: schedulesToWrite.length - changedCount, changedCount });
}

async function importProvinceSchedules(
  transaction: ImportTransaction,
  province: Province,
  schedules: TuitionSchedule[],
): Promise<void> {
  await saveSchedules(transaction, province.sido, schedules);
  const records = await publishProvince(transaction, province);

  const listedKeys = new Set(records.map((record) => record.matchKey));
  const importedKeys = [...new Set(schedules.map((schedule) => schedule.matchKey))];
  const unmatchedCount = importedKeys.filter((matchKey) => !listedKeys.has(matchKey)).length;
  if (unmatchedCount === 0) return;
  transaction.report.warnings.push(
    `${unmatchedCount} of ${importedKeys.length} tuition schedules in ${province.sido} match ` +
      "no academy by name and address. They apply once the directory lists the academy.",
  );
}

/** Imports the course fees that an education office or the national service publishes. */
export async function importTuition(
  context: ImportContext,
  paths: string[],
  options: FileImportOptions = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const dates = getImportDates(context.clock, options);

  const schedulesBySido = new Map<string, TuitionSchedule[]>();
  for (const path of paths) {
    for (const schedule of await readSchedules(path, dates, report)) {
      appendToGroup(schedulesBySido, schedule.sido, schedule);
    }
  }
  report.checkValidRowCount();

  await runImportTransaction(context, report, async (transaction) => {
    for (const province of PROVINCES) {
      const schedules = schedulesBySido.get(province.sido);
      if (schedules) await importProvinceSchedules(transaction, province, schedules);
    }
  });
  return report;
}
