import { convertCellToText, hasText } from "../../spreadsheets/cellText.ts";
import type { Sheet } from "../../spreadsheets/readSheets.ts";
import { findColumnIndexes } from "../files/columns.ts";
import { SkippedRow } from "../files/readRows.ts";

const COURSE_ROW_COUNT = 3;

function isExportHeader(cells: unknown[] = []): boolean {
  return cells.some((cell) => /^교습비 ?세부 ?내역$/.test(convertCellToText(cell)));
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

/**
 * The export of 나이스 학원민원서비스 has five header rows, then three rows for each course. Yields
 * each such group as one row, then empty rows that preserve the row numbers. Rows of any other
 * layout are yielded unchanged.
 */
export async function* flattenExportRows(rows: Sheet["rows"]) {
  let header: unknown[] | undefined;
  let serialIndex = 0;
  let nameIndex = 1;
  let group: unknown[][] = [];

  function* flushGroup() {
    if (!header) return;
    yield joinRows(group, header.length);
    yield* group.slice(1).map(() => []);
    group = [];
  }

  /** The serial number's cell is merged over its group, so the later rows omit or repeat it. */
  function isGroupStart(cells: unknown[]): boolean {
    if (hasText(cells[serialIndex])) return cells[serialIndex] !== group[0]?.[serialIndex];
    return hasText(cells[nameIndex]) && listContentRows(group).length >= COURSE_ROW_COUNT;
  }

  for await (const cells of rows) {
    if (header && isGroupStart(cells)) yield* flushGroup();
    if (!header && isExportHeader(cells)) {
      header = cells;
      const indexes = findColumnIndexes(cells);
      serialIndex = indexes.get("serialNumber") ?? serialIndex;
      nameIndex = indexes.get("name") ?? nameIndex;
    }

    if (header) group.push(cells);
    else yield cells;
  }
  yield* flushGroup();
}
