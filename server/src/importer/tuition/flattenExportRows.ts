import { convertCellToText, hasText } from "../../spreadsheets/cellText.ts";
import type { Sheet } from "../../spreadsheets/readSheets.ts";
import { findColumnIndexes } from "../files/columns.ts";
import { SkippedRow } from "../files/readRows.ts";

const COURSE_ROW_COUNT = 3;

interface ExportLayout {
  columnCount: number;
  serialIndex: number;
  nameIndex: number;
}

function isExportHeader(cells: unknown[] = []): boolean {
  return cells.some((cell) => /^교습비 ?세부 ?내역$/.test(convertCellToText(cell)));
}

/** Returns null unless `cells` is the first row of an export's header. */
function parseExportLayout(cells: unknown[]): ExportLayout | null {
  if (!isExportHeader(cells)) return null;
  const indexes = findColumnIndexes(cells);
  return {
    columnCount: cells.length,
    serialIndex: indexes.get("serialNumber") ?? 0,
    nameIndex: indexes.get("name") ?? 1,
  };
}

/** The first three header rows all describe a course's first row; 기타경비 세부내역 is a caption. */
function mergeHeaderRows([first = [], second = [], third = [], ...rest]: unknown[][]) {
  const headers = first.map((cell, index) => [second[index], third[index], cell].find(hasText));
  return [headers, ...rest];
}

/** Returns three rows for a complete course or header. */
function listContentRows(group: unknown[][]): unknown[][] {
  const rows = group.filter((cells) => cells.some(hasText));
  return isExportHeader(group[0]) ? mergeHeaderRows(rows) : rows;
}

function joinRows(group: unknown[][], columnCount: number): unknown[] | SkippedRow {
  const rows = listContentRows(group);
  if (rows.length !== COURSE_ROW_COUNT) {
    if (isExportHeader(group[0])) throw new Error("the export's header does not have five rows");
    return new SkippedRow("the course does not have three rows");
  }
  if (rows.some((cells) => cells.slice(columnCount).some(hasText))) {
    return new SkippedRow("more cells than the header row");
  }
  return rows.flatMap((cells) => Array.from({ length: columnCount }, (_, index) => cells[index]));
}

/** The group as one row, then empty rows that preserve the row numbers. */
function flattenGroup(group: unknown[][], { columnCount }: ExportLayout) {
  return [joinRows(group, columnCount), ...group.slice(1).map(() => [])];
}

/** The serial number's cell is merged over its group, so the later rows omit or repeat it. */
function startsNextGroup(cells: unknown[], group: unknown[][], layout: ExportLayout): boolean {
  const [firstRow] = group;
  if (!firstRow) return false;
  const serialNumber = cells[layout.serialIndex];
  if (hasText(serialNumber)) return serialNumber !== firstRow[layout.serialIndex];
  return hasText(cells[layout.nameIndex]) && listContentRows(group).length >= COURSE_ROW_COUNT;
}

/**
 * The export of 나이스 학원민원서비스 has five header rows, then three rows for each course. Yields
 * each such group as one row. Rows of any other layout are yielded unchanged.
 */
export async function* flattenExportRows(rows: Sheet["rows"]) {
  let layout: ExportLayout | null = null;
  let group: unknown[][] = [];

  for await (const cells of rows) {
    layout ??= parseExportLayout(cells);
    if (!layout) {
      yield cells;
    } else if (startsNextGroup(cells, group, layout)) {
      yield* flattenGroup(group, layout);
      group = [cells];
    } else {
      group.push(cells);
    }
  }
  if (layout) yield* flattenGroup(group, layout);
}
