import { fetchOfficePages, type NeisOptions } from "../../integrations/neis/neisClient.ts";
import { OperatorError } from "../../errors/OperatorError.ts";
import { formatSeoulDate } from "../../time/seoulTime.ts";
import { readSheetRows } from "../files/readRows.ts";
import { createObjectSheet } from "../files/readSheets.ts";
import { ImportReport } from "../ImportReport.ts";
import { OFFICE_CODES } from "../parsers/provinces.ts";
import type { ImportContext } from "../runImport.ts";
import { DirectoryInput } from "./DirectoryInput.ts";
import type { DirectoryRecord } from "./directoryRecord.ts";
import { saveDirectory, type RefreshOptions } from "./saveDirectory.ts";

/** Downloads every office's academies from the NEIS API and saves them as a complete refresh. */
export async function syncDirectory(
  context: ImportContext,
  neis: NeisOptions,
  options: Pick<RefreshOptions, "isMassClosureAllowed"> = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const today = formatSeoulDate(context.clock.now());
  const input = new DirectoryInput();

  for (const officeCode of OFFICE_CODES) {
    const label = `NEIS office ${officeCode}`;
    report.showProgress(`Downloading ${label}`);
    const records: DirectoryRecord[] = [];
    const reader = input.createReader(records, today);
    for await (const rows of fetchOfficePages(neis, officeCode)) {
      const hasKnownFields = await readSheetRows(createObjectSheet(label, rows), reader, report);
      if (!hasKnownFields) throw new OperatorError(`${label} returned rows with unknown fields.`);
    }
    if (records.length === 0) report.warnings.push(`${label} returned no rows and is unchanged.`);
    input.addRecords(records, today);
  }

  await saveDirectory(context, input, { ...options, isComplete: true }, report);
  return report;
}
