import type { Schemas } from "../../api/types";

type ImportTable = Schemas["RosterImportTable"];
type ImportField = Schemas["RosterImportField"];

const SAMPLE_COUNT = 3;
const SINGLE_COLUMN_FIELDS: ImportField[] = [
  "name",
  "school",
  "grade",
  "amountKRW",
  "paymentDay",
  "birthDate",
  "enrolledOn",
  "status",
];

/** When a field takes one column, the column that had it is assigned to the note. */
export function assignField(
  table: ImportTable,
  columnIndex: number,
  field: ImportField,
): ImportTable {
  const columns = table.columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field };
    const isReplaced = column.field === field && SINGLE_COLUMN_FIELDS.includes(field);
    return isReplaced ? { ...column, field: "note" as const } : column;
  });
  return { ...table, columns };
}

export function listSampleCells({ rows }: ImportTable, columnIndex: number): string[] {
  return rows
    .map(({ cells }) => cells[columnIndex] ?? "")
    .filter((cell) => cell !== "" && cell !== "-")
    .slice(0, SAMPLE_COUNT);
}
