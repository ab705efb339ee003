import type { Row } from "../files/columns.ts";
import { readFileRows, SkippedRow, type RowReader } from "../files/readRows.ts";
import { ImportReport } from "../ImportReport.ts";
import { publishProvince } from "../listings/publishListings.ts";
import { createBuildingKey, parseAddress } from "../parsers/address.ts";
import { PROVINCES } from "../parsers/provinces.ts";
import { parsePosition } from "../parsers/values.ts";
import { runImportTransaction, type ImportContext, type ImportTransaction } from "../runImport.ts";
import {
  createUndatedFileError,
  getImportDates,
  parseRowDate,
  type FileImportOptions,
  type ImportDates,
} from "../sourceDate.ts";
import {
  countUndatedChanges,
  createStagingTable,
  listStagedSidos,
  stagePositions,
  upsertStagedPositions,
  type BuildingPosition,
} from "./queries.ts";

const STAGING_BATCH_SIZE = 5000;

function parseCoordinateRow(row: Row, dates: ImportDates): BuildingPosition | SkippedRow {
  const address = parseAddress(row.address ?? "");
  const buildingKey = address && createBuildingKey(address);
  if (!buildingKey) {
    return new SkippedRow("도로명주소 lacks the province, district, road or building number");
  }
  const position = parsePosition(row.lat, row.lng);
  if (!position) return new SkippedRow("위도 and 경도 are not WGS84 degrees inside South Korea");
  const sourceDate = parseRowDate(row, dates);
  if (sourceDate instanceof SkippedRow) return sourceDate;
  return { sido: address.province.sido, buildingKey, ...position, sourceDate };
}

/** The nationwide files have 2.8 million rows, so they go to PostgreSQL as they are read. */
async function stageFiles({ db, report }: ImportTransaction, paths: string[], dates: ImportDates) {
  const batch: BuildingPosition[] = [];
  const reader: RowReader<BuildingPosition> = {
    requiredColumns: ["address", "lat", "lng"],
    parseRow: (row) => parseCoordinateRow(row, dates),
    async onValue(position) {
      batch.push(position);
      if (batch.length === STAGING_BATCH_SIZE) await stagePositions(db, batch.splice(0));
    },
  };

  await createStagingTable(db);
  for (const path of paths) await readFileRows(path, reader, report);
  report.checkValidRowCount();
  await stagePositions(db, batch);
}

/** Imports files of road addresses with coordinates. Every academy in a building shares them. */
export async function importCoordinates(
  context: ImportContext,
  paths: string[],
  options: FileImportOptions = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);

  await runImportTransaction(context, report, async (transaction) => {
    const { db } = transaction;
    await stageFiles(transaction, paths, getImportDates(context.clock, options));

    report.showProgress("Saving the building positions");
    const movedCount = options.sourceDate ? 0 : await countUndatedChanges(db);
    if (movedCount > 0) throw createUndatedFileError(`change ${movedCount} stored positions`);
    report.countRecords(await upsertStagedPositions(db));

    const stagedSidos = await listStagedSidos(db);
    for (const province of PROVINCES) {
      if (stagedSidos.includes(province.sido)) await publishProvince(transaction, province);
    }
  });
  return report;
}
