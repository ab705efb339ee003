import { fetchOfficePages, type NeisOptions } from "../../integrations/neis/neisClient.ts";
import { OperatorError } from "../../errors/OperatorError.ts";
import { readSheetRows } from "../files/readRows.ts";
import { createObjectSheet } from "../files/readFileSheets.ts";
import { ImportReport } from "../ImportReport.ts";
import { OFFICE_CODES } from "../parsers/provinces.ts";
import type { ImportContext } from "../runImport.ts";
import { getImportDates } from "../sourceDate.ts";
import { DirectoryInput } from "./DirectoryInput.ts";
import { saveDirectory, type RefreshOptions } from "./saveDirectory.ts";
import { deleteSyncFailure } from "./syncStatusQueries.ts";

/** Downloads every office's academies from the NEIS API and saves them as a complete refresh. */
export async function syncDirectory(
  context: ImportContext,
  neis: NeisOptions,
  options: Pick<RefreshOptions, "isMassClosureAllowed"> = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const dates = getImportDates(context.clock);
  const input = new DirectoryInput();
  const reader = input.addSource(dates, dates.today);

  for (const officeCode of OFFICE_CODES) {
    const label = `NEIS office ${officeCode}`;
    report.showProgress(`Downloading ${label}`);
    for await (const rows of fetchOfficePages(neis, officeCode)) {
      const hasKnownFields = await readSheetRows(createObjectSheet(label, rows), reader, report);
      if (!hasKnownFields) throw new OperatorError(`${label} returned rows with unknown fields.`);
    }
    if (!input.hasRecords(officeCode)) report.warnings.push(`${label} returned no valid row.`);
  }

  await saveDirectory(context, input, { ...options, isComplete: true }, report);
  await deleteSyncFailure(context.pool);
  return report;
}
