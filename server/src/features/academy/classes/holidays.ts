import * as holidayPresets from "@hyunbinseo/holidays-kr/all";
import type { LocalizedText } from "../../../domain/enums.ts";

const GAZETTE_NAMES_BY_DATE = new Map(
  Object.values(holidayPresets).flatMap((preset) => Object.entries<readonly string[]>(preset)),
);

/** The everyday name of each holiday, by a part of its name in the gazette. The first match applies. */
const DISPLAY_NAMES: [string, LocalizedText][] = [
  ["대체공휴일", { ko: "대체공휴일", en: "Substitute holiday" }],
  ["1월 1일", { ko: "신정", en: "New Year's Day" }],
  ["설날", { ko: "설날", en: "Seollal" }],
  ["1절", { ko: "삼일절", en: "Independence Movement Day" }],
  ["노동절", { ko: "노동절", en: "Labor Day" }],
  ["어린이날", { ko: "어린이날", en: "Children's Day" }],
  ["부처님", { ko: "부처님 오신 날", en: "Buddha's Birthday" }],
  ["현충일", { ko: "현충일", en: "Memorial Day" }],
  ["제헌절", { ko: "제헌절", en: "Constitution Day" }],
  ["광복절", { ko: "광복절", en: "Liberation Day" }],
  ["추석", { ko: "추석", en: "Chuseok" }],
  ["개천절", { ko: "개천절", en: "National Foundation Day" }],
  ["한글날", { ko: "한글날", en: "Hangul Day" }],
  ["기독탄신일", { ko: "성탄절", en: "Christmas" }],
  ["선거", { ko: "선거일", en: "Election day" }],
];

/** False for a year that the installed holiday package lacks. No day of such a year is a holiday. */
export function hasHolidayData(year: number): boolean {
  return GAZETTE_NAMES_BY_DATE.has(`${year}-01-01`);
}

export function isPublicHoliday(date: string): boolean {
  return GAZETTE_NAMES_BY_DATE.has(date);
}

export function findHolidayName(date: string): LocalizedText | null {
  const gazetteName = GAZETTE_NAMES_BY_DATE.get(date)?.[0];
  if (!gazetteName) return null;
  const match = DISPLAY_NAMES.find(([namePart]) => gazetteName.includes(namePart));
  return match?.[1] ?? { ko: gazetteName, en: "Public holiday" };
}
