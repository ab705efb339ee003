import { isDeepStrictEqual } from "node:util";
import { OperatorError } from "../../errors/OperatorError.ts";
import type { ImportReport } from "../ImportReport.ts";
import { publishRecords } from "../listings/publishListings.ts";
import { PROVINCES } from "../parsers/provinces.ts";
import { runImportTransaction, type ImportContext, type ImportTransaction } from "../runImport.ts";
import { getLaterDate } from "../sourceDate.ts";
import type { DirectoryInput } from "./DirectoryInput.ts";
import type { DirectoryRecord } from "./directoryRecord.ts";
import { mergeRecord } from "./mergeRecord.ts";
import {
  advanceRefreshDate,
  findRefreshDate,
  listDirectoryRecords,
  upsertDirectoryRecords,
} from "./queries.ts";

export interface RefreshOptions {
  /** The input lists every open academy of each office that it mentions. */
  isComplete?: boolean;
  isMassClosureAllowed?: boolean;
}

interface OfficeRefresh extends RefreshOptions {
  officeCode: string;
  refreshDate: string;
  listedNumbers: Set<string>;
}

const MAX_CLOSED_PERCENT = 10;

/** Returns the open records that a complete refresh omits. Throws when there are too many. */
function findRecordsToClose(
  refresh: OfficeRefresh,
  storedRecords: DirectoryRecord[],
  report: ImportReport,
): DirectoryRecord[] {
  const { officeCode, refreshDate, listedNumbers } = refresh;
  const openRecords = storedRecords.filter((record) => !record.isClosed);
  const absentRecords = openRecords.filter(
    (record) => !listedNumbers.has(record.registrationNumber),
  );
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
  { db, report }: ImportTransaction,
  officeCode: string,
  input: DirectoryInput,
  options: RefreshOptions,
): Promise<DirectoryRecord[]> {
  const storedRecords = await listDirectoryRecords(db, [officeCode]);
  if (!input.hasRecords(officeCode)) return storedRecords;

  const previousRefreshDate = await findRefreshDate(db, officeCode);
  const recordsByNumber = new Map(
    storedRecords.map((record) => [record.registrationNumber, record]),
  );
  const listedNumbers = new Set(input.listSkippedNumbers(officeCode));
  let refreshDate = "";
  for (const incoming of input.takeRecords(officeCode)) {
    const current = recordsByNumber.get(incoming.registrationNumber);
    const merged = mergeRecord(current, incoming, previousRefreshDate);
    if (!isDeepStrictEqual(merged, current)) recordsByNumber.set(merged.registrationNumber, merged);
    listedNumbers.add(incoming.registrationNumber);
    refreshDate = getLaterDate(refreshDate, incoming.lastListedDate);
  }

  if (options.isComplete) {
    const refresh = { ...options, officeCode, refreshDate, listedNumbers };
    for (const record of findRecordsToClose(refresh, storedRecords, report)) {
      recordsByNumber.set(record.registrationNumber, { ...record, isClosed: true });
    }
    await advanceRefreshDate(db, officeCode, refreshDate);
  }

  const mergedRecords = [...recordsByNumber.values()];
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
