import { shiftDate } from "../../../time/seoulTime.ts";

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = "1899-12-30";
const MIN_DATE = "1930-01-01";

type DateParts = [year: string, month: string, day: string];

function formatParts([year, month, day]: DateParts): string {
  return `${year.padStart(4, "20")}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function splitDigits(digits: string): DateParts {
  return [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)];
}

/** Lists every reading of `text` as YYYY-MM-DD, valid or not. */
function listReadings(text: string): string[] {
  if (/^(\d{6}|\d{8})$/.test(text)) return [formatParts(splitDigits(text))];
  // Five digits are a serial date, or YYMMDD without its leading zero.
  if (/^\d{5}$/.test(text)) {
    return [shiftDate(SERIAL_EPOCH, Number(text)), formatParts(splitDigits(`0${text}`))];
  }

  const [first = "", second = "", third = "", ...rest] = text.match(/\d+/g) ?? [];
  const monthIndex = MONTH_NAMES.findIndex((name) => text.toLowerCase().includes(name));
  if (monthIndex >= 0 && third === "")
    return [formatParts([second, String(monthIndex + 1), first])];
  if (third === "" || rest.length > 0) return [];
  if (third.length === 4)
    return [formatParts([third, first, second]), formatParts([third, second, first])];
  const readings = first.length === 1 ? [] : [formatParts([first, second, third])];
  // An English spreadsheet writes M/D/YY.
  return text.includes("/") ? [...readings, formatParts([third, first, second])] : readings;
}

function isCalendarDate(date: string): boolean {
  const instant = new Date(date);
  return !Number.isNaN(instant.getTime()) && instant.toISOString().startsWith(date);
}

/** Returns YYYY-MM-DD, or null unless `cell` has exactly one reading up to a year after `today`. */
export function parseDate(cell: string, today: string): string | null {
  const maxDate = shiftDate(today, 366);
  const readings = listReadings(cell.replace(/[T ]\d\d?:.*/, "")).filter(
    (date) => date >= MIN_DATE && date <= maxDate && isCalendarDate(date),
  );
  return new Set(readings).size === 1 ? (readings[0] ?? null) : null;
}
