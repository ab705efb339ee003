import { isExists } from "date-fns";
import { phoneSchema } from "../../domain/fields.ts";
import { isInsideKorea } from "../../domain/geography.ts";

export interface Position {
  lat: number;
  lng: number;
}

// Registrars enter 999, 1000 or 9999 for online academies, which have no room to fill.
const MAX_CAPACITY = 998;
const MIN_OPENING_DATE = "1945-01-01";
const MIN_FEE_KRW = 1000;
const MAX_FEE_KRW = 20_000_000;

/** Parses "150000", "150,000원", "₩150.000" or "782분". Returns null for any other text. */
export function parseWholeNumber(text = ""): number | null {
  const digits =
    /^[₩\\]? ?(\d{1,3}(?:[, ]\d{3})+|[1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:\.\d{1,2})? ?[원분명]?$/.exec(
      text,
    )?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(/\D/g, ""));
}

/** Undoes a spreadsheet's number format on an identifier or a date: 3,000,012,345 or 1002.0. */
export function removeNumberFormat(text = ""): string {
  return text.replaceAll(/(?<=\d)[, ](?=\d{3}(?!\d))|\.0+$/g, "");
}

/** Parses a year-first date, such as 20261214 or "2026. 12. 14.", into YYYY-MM-DD. */
export function parseDate(text = ""): string | null {
  const match =
    /^((?:19|20)\d\d)(\d\d)(\d\d)/.exec(removeNumberFormat(text)) ??
    /^((?:19|20)\d\d)[-./년] ?(\d\d?)[-./월] ?(\d\d?)/.exec(text);
  if (!match) return null;
  const [, year = "", month = "", day = ""] = match;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** Returns null for a placeholder such as 19000101, and for a date after `today`. */
export function parseOpeningDate(text: string | undefined, today: string): string | null {
  const date = parseDate(text);
  return date && date >= MIN_OPENING_DATE && date <= today ? date : null;
}

/** Returns the digits, or null for an invalid number or a placeholder such as 02-000-0000. */
export function parsePhone(text = ""): string | null {
  const digits = text.replaceAll(/\D/g, "");
  if (digits === "" || /^00|0{7}$/.test(digits)) return null;
  return phoneSchema.safeParse(digits).success ? digits : null;
}

/** Returns null for zero and for a count above `maxCount`, which are placeholders. */
export function parseCount(text: string | undefined, maxCount: number): number | null {
  const count = parseWholeNumber(text);
  return count && count <= maxCount ? count : null;
}

export function parseCapacity(text = ""): number | null {
  return parseCount(text, MAX_CAPACITY);
}

/** Returns null unless the texts are WGS84 degrees inside South Korea's bounding box. */
export function parsePosition(latText = "", lngText = ""): Position | null {
  const position = { lat: Number(latText), lng: Number(lngText) };
  return isInsideKorea(position) ? position : null;
}

/** False for zero, a negative amount, a placeholder such as 1, and an obvious typing error. */
export function isPlausibleFee(amountKRW: number): boolean {
  return amountKRW >= MIN_FEE_KRW && amountKRW <= MAX_FEE_KRW;
}
