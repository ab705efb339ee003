import { groupItems, splitIntoBatches } from "../../collections.ts";
import type { Row } from "../files/columns.ts";
import { readFileRows, SkippedRow, type RowReader } from "../files/readRows.ts";
import { ImportReport } from "../ImportReport.ts";
import { publishProvince } from "../listings/publishListings.ts";
import { createBuildingKey, parseAddress } from "../parsers/address.ts";
import { PROVINCES } from "../parsers/provinces.ts";
import { parsePosition } from "../parsers/values.ts";
import { runImportTransaction, type ImportContext } from "../runImport.ts";
import {
  getImportDates,
  parseRowDate,
  type FileImportOptions,
  type ImportDates,
} from "../sourceDate.ts";
import { upsertBuildingPositions, type BuildingPosition } from "./queries.ts";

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

/** Imports files of road addresses with coordinates. Every academy in a building shares them. */
export async function importCoordinates(
  context: ImportContext,
  paths: string[],
  options: FileImportOptions = {},
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);
  const dates = getImportDates(context.clock, options);

  const positionsByKey = new Map<string, BuildingPosition>();
  const reader: RowReader<BuildingPosition> = {
    requiredColumns: ["address", "lat", "lng"],
    parseRow: (row) => parseCoordinateRow(row, dates),
    onValue(position) {
      const key = `${position.sido}|${position.buildingKey}`;
      const previous = positionsByKey.get(key);
      if (!previous || previous.sourceDate <= position.sourceDate)
        positionsByKey.set(key, position);
    },
  };
  for (const path of paths) await readFileRows(path, reader, report);
  const positionsBySido = groupItems(positionsByKey.values(), (position) => position.sido);

  await runImportTransaction(context, report, async (transaction) => {
    for (const province of PROVINCES) {
      const positions = positionsBySido.get(province.sido);
      if (!positions) continue;

      for (const batch of splitIntoBatches(positions)) {
        report.countRecords(await upsertBuildingPositions(transaction.db, batch));
      }
      await publishProvince(transaction, province);
    }
  });
  return report;
}
