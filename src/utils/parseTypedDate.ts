import { isExists } from "date-fns/isExists";
import { getSeoulDate } from "./dates";

const COMPACT_DATE_PATTERN = /^(\d{4}|\d{2})(\d{2})(\d{2})$/;
const SEPARATED_DATE_PATTERN = /^(\d{4}|\d{2})[\s.,/년-]+(\d{1,2})[\s.,/월-]+(\d{1,2})[\s.일]*$/;

/** A two-digit year is the latest one that is not in the future. */
function expandYear(yearText: string, today: string): number {
  if (yearText.length === 4) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > Number(today.slice(0, 4)) ? year - 100 : year;
}

/** Reads "20190304", "2019. 3. 4.", "19/3/4" or "2019년 3월 4일" as YYYY-MM-DD, or returns null. */
export function parseTypedDate(text: string, today = getSeoulDate()): string | null {
  const trimmedText = text.normalize("NFKC").trim();
  const match = COMPACT_DATE_PATTERN.exec(trimmedText) ?? SEPARATED_DATE_PATTERN.exec(trimmedText);
  if (!match) return null;

  const [, yearText = "", month = "", day = ""] = match;
  const year = expandYear(yearText, today);
  if (year < 1900 || !isExists(year, Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}
