import { shiftDate } from "../../../time/seoulTime.ts";
import { parseFee, parseGrade, parsePaymentDay, parsePhones, parseStatus } from "./cellParsers.ts";
import { findHeadingField } from "./headings.ts";
import { parseDate } from "./parseDate.ts";
import {
  MAX_VALUE_LENGTH,
  type ImportColumn,
  type ImportField,
  type ImportRow,
} from "./schemas.ts";

const HEADER_SEARCH_ROW_COUNT = 20;
const SAMPLE_SIZE = 20;
const MIN_AGE_DAYS = 4 * 365;
const REPEATABLE_FIELDS: ImportField[] = ["guardianPhone", "note", "ignored"];

const isSchool = (cell: string) => /..([초중고]|학교|유치원|school)$/i.test(cell);
const isClass = (cell: string) => /반$|^[월화수목금토일,/· ]+$/.test(cell);
const isName = (cell: string) => /^\p{L}[\p{L} .'()-]+$/u.test(cell);

interface ValueTest {
  field: ImportField;
  test: (cell: string, today: string) => boolean;
}

/** In the order in which they are tried. */
const VALUE_TESTS: ValueTest[] = [
  { field: "guardianPhone", test: (cell) => parsePhones(cell) !== null },
  { field: "status", test: (cell) => parseStatus(cell) !== null },
  { field: "classes", test: isClass },
  { field: "school", test: isSchool },
  { field: "grade", test: (cell) => parseGrade(cell, "초") !== null },
  { field: "name", test: isName },
  {
    field: "birthDate",
    test: (cell, today) => (parseDate(cell, today) ?? today) < shiftDate(today, -MIN_AGE_DAYS),
  },
  { field: "amountKRW", test: (cell) => parseFee(cell) !== null },
  { field: "enrolledOn", test: (cell, today) => parseDate(cell, today) !== null },
  { field: "paymentDay", test: (cell) => parsePaymentDay(cell) !== null },
];

/** Returns the row with the most known headings, or -1. One known word can also be a value. */
function findHeaderIndex(rows: ImportRow[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => {
    const fields = cells.map(findHeadingField).filter((field) => field !== undefined);
    return fields.length > 1 || fields.includes("name") ? fields.length : 0;
  });
  return scores.indexOf(Math.max(1, ...scores));
}

function guessFromValues(
  cells: string[],
  isAvailable: (field: ImportField) => boolean,
  today: string,
): ImportField {
  const isRowNumbers = cells.length > 1 && cells.every((cell, index) => Number(cell) === index + 1);
  if (cells.length === 0 || isRowNumbers) return "ignored";
  const match = VALUE_TESTS.find(
    ({ field, test }) =>
      isAvailable(field) && cells.filter((cell) => test(cell, today)).length > cells.length / 2,
  );
  return match?.field ?? "note";
}

function listSampleCells(rows: ImportRow[], columnIndex: number): string[] {
  return rows
    .map(({ cells }) => cells[columnIndex]?.slice(0, MAX_VALUE_LENGTH) ?? "")
    .filter((cell) => cell !== "")
    .slice(0, SAMPLE_SIZE);
}

/** Proposes a field for each column, from its heading or else its values. The member confirms them. */
export function guessColumns(sheetRows: ImportRow[], today: string) {
  const headerIndex = findHeaderIndex(sheetRows);
  const headings = sheetRows[headerIndex]?.cells ?? [];
  const headingFields = headings.map(findHeadingField);
  const rows = sheetRows.slice(headerIndex + 1);
  const columnCount = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));

  const columns: ImportColumn[] = [];
  const isUnused = (field: ImportField) =>
    REPEATABLE_FIELDS.includes(field) || columns.every((column) => column.field !== field);
  const isAvailable = (field: ImportField) =>
    REPEATABLE_FIELDS.includes(field) || (isUnused(field) && !headingFields.includes(field));
  for (let index = 0; index < columnCount; index += 1) {
    const field =
      headingFields[index] ?? guessFromValues(listSampleCells(rows, index), isAvailable, today);
    columns.push({
      heading: headings[index]?.slice(0, MAX_VALUE_LENGTH) ?? "",
      field: isUnused(field) ? field : "note",
    });
  }
  return { titleRowCount: Math.max(headerIndex, 0), table: { columns, rows } };
}
