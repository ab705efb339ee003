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

function listMissingColumns(cells: unknown[], requiredColumns: Column[]): Column[] {
  const indexes = findColumnIndexes(cells);
  return requiredColumns.filter((column) => !indexes.has(column));
}

/** Returns null when `cells` lacks a required column. */
function parseHeader(cells: unknown[], requiredColumns: Column[]): Header | null {
  if (listMissingColumns(cells, requiredColumns).length > 0) return null;
  const indexes = findColumnIndexes(cells);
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

/** Throws when a row has only some of `requiredColumns`, and names what the closest row lacks. */
function assertNoPartialHeader(label: string, rows: unknown[][], requiredColumns: Column[]): void {
  const [missingColumns = requiredColumns] = rows
    .map((cells) => listMissingColumns(cells, requiredColumns))
    .toSorted((first, second) => first.length - second.length);
  if (missingColumns.length < requiredColumns.length) {
    throw createMissingColumnError(label, missingColumns);
  }
}

function parseDataRow<Value>(
  cells: unknown[] | SkippedRow,
  header: Header,
  reader: RowReader<Value>,
): Value | SkippedRow {
  if (cells instanceof SkippedRow) return cells;
  return checkCellCount(cells, header) ?? reader.parseRow(createRow(cells, header.indexes));
}

/** Skips blank rows, which still count in `rowNumber`. */
async function* numberRows(rows: Sheet["rows"] | AsyncIterable<unknown[] | SkippedRow>) {
  let rowNumber = 0;
  for await (const cells of rows) {
    rowNumber += 1;
    if (cells instanceof SkippedRow || cells.some(hasText)) yield { cells, rowNumber };
  }
}

/** Returns false for a sheet with none of the required columns, such as a cover sheet. */
export async function readSheetRows<Value>(
  { label, rows }: Sheet,
  reader: RowReader<Value>,
  report: ImportReport,
): Promise<boolean> {
  const headerCandidates: unknown[][] = [];
  let header: Header | null = null;

  for await (const { cells, rowNumber } of numberRows(reader.flattenRows?.(rows) ?? rows)) {
    if (header) {
      report.countRow(label);
      const value = parseDataRow(cells, header, reader);
      if (value instanceof SkippedRow)
        report.countSkippedRow(value.reason, `${label} row ${rowNumber}`);
      else await reader.onValue(value);
    } else if (rowNumber > MAX_HEADER_ROW_NUMBER) {
      break;
    } else if (Array.isArray(cells)) {
      headerCandidates.push(cells);
      header = parseHeader(cells, reader.requiredColumns);
    }
  }

  if (!header) assertNoPartialHeader(label, headerCandidates, reader.requiredColumns);
  return header !== null;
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
