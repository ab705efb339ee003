import { OperatorError } from "../../errors/OperatorError.ts";
import type { ImportReport } from "../ImportReport.ts";
import { publishRecords } from "../listings/publishListings.ts";
import { PROVINCES } from "../parsers/provinces.ts";
import { runImportTransaction, type ImportContext, type ImportTransaction } from "../runImport.ts";
import { createUndatedFileError, getLaterDate, UNKNOWN_DATE } from "../sourceDate.ts";
import type { DirectoryInput } from "./DirectoryInput.ts";
import { formatRecordLabel, type DirectoryRecord } from "./directoryRecord.ts";
import { mergeOfficeRecords } from "./mergeOfficeRecords.ts";
import {
  advanceRefreshDate,
  changeRegistrationNumber,
  findRefreshDate,
  listDirectoryRecords,
  upsertDirectoryRecords,
} from "./queries.ts";
import { reportOmittedAccounts } from "./reportOmittedAccounts.ts";

export interface RefreshOptions {
  /** The input lists every open academy of each office that it mentions. */
  isComplete?: boolean;
  isMassClosureAllowed?: boolean;
}

interface OfficeRefresh extends RefreshOptions {
  officeCode: string;
  refreshDate: string;
  omittedRecords: DirectoryRecord[];
}

const MAX_CLOSED_PERCENT = 10;

/** Returns the open records that a complete refresh omits. Throws when there are too many. */
function findRecordsToClose(
  refresh: OfficeRefresh,
  storedRecords: DirectoryRecord[],
  report: ImportReport,
): DirectoryRecord[] {
  const { officeCode, refreshDate, omittedRecords } = refresh;
  const openRecords = storedRecords.filter((record) => !record.isClosed);
  const absentRecords = omittedRecords.filter((record) => !record.isClosed);
  if (absentRecords[0] && refreshDate === UNKNOWN_DATE) {
    throw createUndatedFileError(`close ${formatRecordLabel(absentRecords[0])}`);
  }
  const recordsToClose = absentRecords.filter((record) => record.lastListedDate <= refreshDate);

  if (recordsToClose.length < absentRecords.length) {
    report.warnings.push(
      `${absentRecords.length - recordsToClose.length} absent academies of office ${officeCode} ` +
        `stay open because a source newer than ${refreshDate} lists them.`,
    );
  }
  const isMassClosure = recordsToClose.length * 100 > openRecords.length * MAX_CLOSED_PERCENT;
  if (isMassClosure && !refresh.isMassClosureAllowed) {
    throw new OperatorError(
      `The refresh would close ${recordsToClose.length} of ${openRecords.length} academies of ` +
        `office ${officeCode}, more than ${MAX_CLOSED_PERCENT}%. Nothing was imported. ` +
        "If the source is complete, repeat the command with --allow-mass-closure.",
    );
  }
  return recordsToClose;
}

/** Returns all of the office's records as they are after the refresh. */
async function saveOfficeRecords(
  transaction: ImportTransaction,
  officeCode: string,
  input: DirectoryInput,
  options: RefreshOptions,
): Promise<DirectoryRecord[]> {
  const { db, report } = transaction;
  const storedRecords = await listDirectoryRecords(db, [officeCode]);
  if (!input.hasRecords(officeCode)) return storedRecords;

  const incomingRecords = input.takeRecords(officeCode);
  const { records, omittedRecords, numberChanges } = mergeOfficeRecords(storedRecords, {
    incomingRecords,
    skippedNumbers: input.listSkippedNumbers(officeCode),
    previousRefreshDate: await findRefreshDate(db, officeCode),
  });
  for (const change of numberChanges) await changeRegistrationNumber(db, officeCode, change);

  let recordsToClose = new Set<DirectoryRecord>();
  if (options.isComplete) {
    const refreshDate = incomingRecords.map((record) => record.lastListedDate).reduce(getLaterDate);
    const refresh = { ...options, officeCode, refreshDate, omittedRecords };
    recordsToClose = new Set(findRecordsToClose(refresh, storedRecords, report));
    const closedRecords = omittedRecords.filter((record) => record.isClosed);
    await reportOmittedAccounts(transaction, [...recordsToClose], closedRecords);
    await advanceRefreshDate(db, officeCode, refreshDate);
  }

  const mergedRecords = records.map((record) =>
    recordsToClose.has(record) ? { ...record, isClosed: true } : record,
  );
  const storedRecordSet = new Set(storedRecords);
  const recordsToWrite = mergedRecords.filter((record) => !storedRecordSet.has(record));
  await upsertDirectoryRecords(db, recordsToWrite);

  const addedCount = mergedRecords.length - storedRecords.length;
  report.countRecords({ addedCount, changedCount: recordsToWrite.length - addedCount });
  return mergedRecords;
}

/** Merges `input` into the stored records and updates the listings of the provinces it covers. */
export async function saveDirectory(
  context: ImportContext,
  input: DirectoryInput,
  options: RefreshOptions,
  report: ImportReport,
): Promise<void> {
  report.checkValidRowCount();
  await runImportTransaction(context, report, async (transaction) => {
    for (const province of PROVINCES) {
      if (!province.officeCodes.some((officeCode) => input.hasRecords(officeCode))) continue;

      const recordsByOffice: DirectoryRecord[][] = [];
      for (const officeCode of province.officeCodes) {
        recordsByOffice.push(await saveOfficeRecords(transaction, officeCode, input, options));
      }
      await publishRecords(transaction, province, recordsByOffice.flat());
    }
  });
}
