import { readFileRows } from "../files/readRows.ts";
import { ImportReport } from "../ImportReport.ts";
import { getDefaultSourceDate, type FileImportOptions, type ImportContext } from "../runImport.ts";
import { DirectoryInput } from "./DirectoryInput.ts";
import type { DirectoryRecord } from "./directoryRecord.ts";
import { getLaterDate } from "./mergeRecord.ts";
import { saveDirectory, type RefreshOptions } from "./saveDirectory.ts";

/** Imports NEIS directory files. */
export async function importDirectory(
  context: ImportContext,
  paths: string[],
  options: FileImportOptions & RefreshOptions = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const defaultDate = getDefaultSourceDate(context, options);
  const input = new DirectoryInput();

  for (const path of paths) {
    const records: DirectoryRecord[] = [];
    await readFileRows(path, input.createReader(records, defaultDate), report);
    // A file is as recent as its most recently updated row.
    const fileDate = records.map((record) => record.sourceDate).reduce(getLaterDate, "");
    input.addRecords(records, fileDate);
  }

  await saveDirectory(context, input, options, report);
  return report;
}
