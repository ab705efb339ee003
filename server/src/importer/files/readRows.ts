import { OperatorError } from "../../errors/OperatorError.ts";
import { hasText } from "../../spreadsheets/cellText.ts";
import type { Sheet } from "../../spreadsheets/readSheets.ts";
import type { ImportReport } from "../ImportReport.ts";
import {
  COLUMN_ALIASES,
  createRow,
  findColumnIndexes,
  type Column,
  type ColumnIndexes,
  type Row,
} from "./columns.ts";
import { readFileSheets } from "./readFileSheets.ts";

/** What a row parser returns for a row that cannot be imported. */
export class SkippedRow {
  constructor(readonly reason: string) {}
}

export interface RowReader<Value> {
  requiredColumns: Column[];
  /** Converts a layout that spreads a record over several rows. */
  flattenRows?: (rows: Sheet["rows"]) => AsyncIterable<unknown[] | SkippedRow>;
  parseRow: (row: Row) => Value | SkippedRow;
  onValue: (value: Value) => void | Promise<void>;
}

interface Header {
  indexes: ColumnIndexes;
  minCellCount: number;
  maxCellCount: number;
}

const MAX_HEADER_ROW_NUMBER = 30;

function createHeader(cells: unknown[], indexes: ColumnIndexes): Header {
  return { indexes, minCellCount: Math.max(...indexes.values()) + 1, maxCellCount: cells.length };
}

/** A truncated download or an unquoted comma would otherwise be read as a wrong value. */
function checkCellCount(cells: unknown[], header: Header): SkippedRow | null {
  if (cells.length < header.minCellCount) return new SkippedRow("fewer cells than the header row");
  const hasExcessText = cells.slice(header.maxCellCount).some(hasText);
  return hasExcessText ? new SkippedRow("more cells than the header row") : null;
}

function createMissingColumnError(label: string, columns: Column[]): OperatorError {
  const headers = columns.map((column) => COLUMN_ALIASES[column][0]).join(", ");
  return new OperatorError(`${label}: missing column ${headers}. Nothing was imported.`);
}

/** Returns false for a sheet with none of the required columns, such as a cover sheet. */
export async function readSheetRows<Value>(
  sheet: Sheet,
  reader: RowReader<Value>,
  report: ImportReport,
): Promise<boolean> {
  let header: Header | null = null;
  let fewestMissingColumns = reader.requiredColumns;
  let rowNumber = 0;

  for await (const cells of reader.flattenRows?.(sheet.rows) ?? sheet.rows) {
    rowNumber += 1;
    if (cells instanceof SkippedRow) {
      report.countRow(sheet.label);
      report.countSkippedRow(cells.reason, `${sheet.label} row ${rowNumber}`);
      continue;
    }
    if (!cells.some(hasText)) continue;

    if (!header) {
      if (rowNumber > MAX_HEADER_ROW_NUMBER) break;
      const indexes = findColumnIndexes(cells);
      const missingColumns = reader.requiredColumns.filter((column) => !indexes.has(column));
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
      if (missingColumns.length === 0) header = createHeader(cells, indexes);
      continue;
    }

    report.countRow(sheet.label);
    const value =
      checkCellCount(cells, header) ?? reader.parseRow(createRow(cells, header.indexes));
    if (value instanceof SkippedRow) {
      report.countSkippedRow(value.reason, `${sheet.label} row ${rowNumber}`);
    } else {
      await reader.onValue(value);
    }
  }

  if (header) return true;
  if (fewestMissingColumns.length === reader.requiredColumns.length) return false;
  throw createMissingColumnError(sheet.label, fewestMissingColumns);
}

/** Passes each data row of the file to `reader`. An unreadable file throws an OperatorError. */
export async function readFileRows<Value>(
  path: string,
  reader: RowReader<Value>,
  report: ImportReport,
): Promise<void> {
  report.showProgress(`Reading ${path}`);
  let hasHeader = false;
  try {
    for (const sheet of await readFileSheets(path)) {
      if (await readSheetRows(sheet, reader, report)) hasHeader = true;
      else report.warnings.push(`${sheet.label} has no header row and was ignored.`);
    }
  } catch (error) {
    if (error instanceof OperatorError || !(error instanceof Error)) throw error;
    throw new OperatorError(`Cannot read ${path}: ${error.message}. Nothing was imported.`, {
      cause: error,
    });
  }
  if (!hasHeader) throw createMissingColumnError(path, reader.requiredColumns);
}
