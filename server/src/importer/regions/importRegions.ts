import type { Row } from "../files/columns.ts";
import { readFileRows, SkippedRow, type RowReader } from "../files/readRows.ts";
import { ImportReport } from "../ImportReport.ts";
import { publishProvince } from "../listings/publishListings.ts";
import { findProvinceByName, PROVINCES } from "../parsers/provinces.ts";
import { parsePosition, removeNumberFormat } from "../parsers/values.ts";
import { runImportTransaction, type ImportContext } from "../runImport.ts";
import { abolishRegions, upsertRegions, type Region } from "./queries.ts";

interface RegionRow extends Region {
  isAbolished: boolean;
}

function parseRegionRow(row: Row): RegionRow | SkippedRow {
  const { regionName = "" } = row;
  const code = removeNumberFormat(row.regionCode);
  if (!/^\d{10}$/.test(code)) return new SkippedRow("법정동코드 is not 10 digits");
  // The digits are province (2), district (3), dong (3) and village (2).
  if (code.endsWith("00000") || !code.endsWith("00")) {
    return new SkippedRow("a province, district or village (리), not a dong");
  }

  const [provinceName = "", ...areaNames] = regionName.split(" ");
  const province = findProvinceByName(provinceName);
  const dong = areaNames.pop();
  if (!province || !dong) return new SkippedRow("법정동명 is not in a current province");

  const position = parsePosition(row.lat, row.lng);
  if (!position && (row.lat || row.lng)) {
    return new SkippedRow("위도 and 경도 are not WGS84 degrees inside South Korea");
  }
  const isAbolished = row.regionStatus === "폐지";
  return {
    code,
    sido: province.sido,
    sigungu: areaNames.join(" "),
    dong,
    ...position,
    isAbolished,
  };
}

/** Imports the legal dong code table and, optionally, a file with one point for each dong. */
export async function importRegions(
  context: ImportContext,
  paths: string[],
): Promise<ImportReport> {
  const report = new ImportReport(context.showProgress);

  const regionsByCode = new Map<string, RegionRow>();
  const reader: RowReader<RegionRow> = {
    requiredColumns: ["regionCode", "regionName"],
    parseRow: parseRegionRow,
    onValue(region) {
      const previous = regionsByCode.get(region.code);
      if (!previous?.isAbolished) regionsByCode.set(region.code, { ...previous, ...region });
    },
  };
  for (const path of paths) await readFileRows(path, reader, report);
  report.checkValidRowCount();
  const regions = [...regionsByCode.values()];
  const abolishedCodes = regions.filter((region) => region.isAbolished).map(({ code }) => code);

  await runImportTransaction(context, report, async (transaction) => {
    report.records.changedCount += await abolishRegions(transaction.db, abolishedCodes);
    report.countRecords(await upsertRegions(transaction.db, regions));
    for (const province of PROVINCES) await publishProvince(transaction, province);
  });
  return report;
}
