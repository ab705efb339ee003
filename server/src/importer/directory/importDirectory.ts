import { readFileRows } from "../files/readRows.ts";
import { ImportReport } from "../ImportReport.ts";
import { type ImportContext } from "../runImport.ts";
import { getImportDates, type FileImportOptions } from "../sourceDate.ts";
import { DirectoryInput } from "./DirectoryInput.ts";
import { saveDirectory, type RefreshOptions } from "./saveDirectory.ts";

/** Imports NEIS directory files. */
export async function importDirectory(
  context: ImportContext,
  paths: string[],
  options: FileImportOptions & RefreshOptions = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const dates = getImportDates(context.clock, options);
  const input = new DirectoryInput();

  for (const path of paths) await readFileRows(path, input.addSource(dates), report);

  await saveDirectory(context, input, options, report);
  return report;
}
