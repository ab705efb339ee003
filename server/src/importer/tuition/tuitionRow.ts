import { sumBy } from "../../collections.ts";
import { COLUMN_ALIASES, type Column, type Row } from "../files/columns.ts";
import { SkippedRow } from "../files/readRows.ts";
import { createAcademyMatchKey, parseAddress } from "../parsers/address.ts";
import type { TuitionItem } from "../parsers/tuitionText.ts";
import { isPlausibleFee, parseCount, parseWholeNumber } from "../parsers/values.ts";
import { parseRowDate, type ImportDates } from "../sourceDate.ts";

/** One file of the national service's export, which numbers a district's courses across files. */
interface ExportPart {
  firstSerialNumber: number;
  lastSerialNumber: number;
  sourceDate: string;
}

/** A course as an education office registers it. The fee and minutes cover the whole period. */
export interface OfficeCourse {
  name: string;
  category: string;
  feeKRW: number;
  minutes: number | null;
  periodMonths: number;
  periodDays: number;
  extras: TuitionItem[];
  /** Set when the academy may have more courses in an adjacent part. */
  part?: ExportPart;
}

/** All of one academy's courses in an education office file. */
export interface TuitionSchedule {
  sido: string;
  matchKey: string;
  courses: OfficeCourse[];
  instructorCount: number | null;
  sourceDate: string;
}

export const REQUIRED_TUITION_COLUMNS: Column[] = ["name", "address", "fee"];

const MAX_INSTRUCTOR_COUNT = 998;

const EXTRA_COLUMNS: Column[] = [
  "textbookFee",
  "mockExamFee",
  "materialFee",
  "mealFee",
  "snackFee",
  "dormitoryFee",
  "shuttleFee",
  "uniformFee",
];

/** The optional columns whose cell has a digit but is not a number, such as "주 2회". */
export function listUnreadableColumns(row: Row): Column[] {
  const columns: Column[] = ["minutes", "extrasTotal", ...EXTRA_COLUMNS];
  return columns.filter(
    (column) => /\d/.test(row[column] ?? "") && parseWholeNumber(row[column]) === null,
  );
}

function parseExtras(row: Row): TuitionItem[] {
  const itemizedExtras = EXTRA_COLUMNS.map((column) => ({
    label: COLUMN_ALIASES[column][0],
    amountKRW: parseWholeNumber(row[column]) ?? 0,
  }));
  const itemizedKRW = sumBy(itemizedExtras, (extra) => extra.amountKRW);
  // Some sheets have no column for a fee that their total includes.
  const remainderKRW = (parseWholeNumber(row.extrasTotal) ?? 0) - itemizedKRW;
  return [...itemizedExtras, { label: "기타 경비", amountKRW: remainderKRW }].filter((extra) =>
    isPlausibleFee(extra.amountKRW),
  );
}

/** Reads "2개월14일" from one column, or the two numbers from a column each. */
function parsePeriod(row: Row) {
  // The national service's export writes the whole period under the header for days.
  const {
    period = "",
    periodMonths,
    periodDays,
  }: Row = row.periodDays?.includes("월") ? { period: row.periodDays } : row;
  return {
    periodMonths: parseWholeNumber(periodMonths ?? /^(\d+) ?(?:개?월|$)/.exec(period)?.[1]) ?? 0,
    periodDays: parseWholeNumber(periodDays ?? /(\d+) ?일/.exec(period)?.[1]) ?? 0,
  };
}

/** Returns a schedule that holds the row's one course. */
export function parseTuitionRow(row: Row, dates: ImportDates): TuitionSchedule | SkippedRow {
  if (!row.name) return new SkippedRow("학원명 is blank");
  const address = parseAddress(row.address ?? "");
  const matchKey = address && createAcademyMatchKey(row.name, address);
  if (!matchKey)
    return new SkippedRow("주소 lacks the province, district, road or building number");

  const feeKRW = parseWholeNumber(row.fee);
  if (feeKRW === null) return new SkippedRow("교습비 is not an amount");
  if (!isPlausibleFee(feeKRW)) return new SkippedRow("교습비 is zero or a placeholder");

  const sourceDate = parseRowDate(row, dates);
  if (sourceDate instanceof SkippedRow) return sourceDate;

  const course = {
    name: row.courseName ?? "",
    category: row.category ?? "",
    feeKRW,
    minutes: parseWholeNumber(row.minutes),
    ...parsePeriod(row),
    extras: parseExtras(row),
  };
  const instructorCount = parseCount(row.instructorCount, MAX_INSTRUCTOR_COUNT);
  return { sido: address.province.sido, matchKey, courses: [course], instructorCount, sourceDate };
}
