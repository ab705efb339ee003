import type { Schemas } from "../../api/types";
import { CHILD_GRADES } from "../../constants/domain";
import type { RosterEntryValues } from "../../types/roster";
import { parseMoney } from "../money";
import { normalizeName } from "../names";
import { parseClassIds } from "./pasteClasses";
import { LAST_PAYMENT_DAY } from "./text";

/** An amount outside this range is more likely in another unit, or two numbers run together. */
const MIN_FEE_KRW = 10_000;
const MAX_FEE_KRW = 5_000_000;

const GRADE_BANDS: Record<string, string> = { 초: "elementary", 중: "middle", 고: "high" };
const STATUSES = new Map<string, Schemas["RosterStatus"]>([
  ["재원", "active"],
  ["휴원", "paused"],
  ["퇴원", "withdrawn"],
  ["active", "active"],
  ["paused", "paused"],
  ["withdrawn", "withdrawn"],
]);

/** In the order in which a cell without a column heading is tried. */
export const VALUE_FIELDS = ["grade", "classIds", "paymentDay", "amountKRW", "status"] as const;
export type ValueField = (typeof VALUE_FIELDS)[number];
export type PastedValues = Partial<Pick<RosterEntryValues, ValueField>>;

/** Reads "중1", "초등 3학년", "중학교 2학년" or "7세". Only an elementary school has a "5학년". */
function parseGrade(text: string): Schemas["ChildGrade"] | undefined {
  if (/^(유아|유치[원부]?|미취학|만?[3-7][세살])$/.test(text)) return "preschool";
  if (/^(성인|[재n]수생?)$/.test(text)) return "adult";
  const schoolYear = /^grade([1-9]|1[0-2])$/.exec(text)?.[1];
  if (schoolYear) return CHILD_GRADES[Number(schoolYear)];

  const gradeName = text
    .replace(/^([4-6])학년$/, "초$1")
    .replace(
      /^([초중고])등?(?:학교|학생|부)?-?(\d)(?:학년)?$/,
      (_match, band: string, year: string) => `${GRADE_BANDS[band] ?? ""}${year}`,
    );
  return CHILD_GRADES.find((grade) => grade === gradeName);
}

/** Reads "5", "5일", "매월 5일", "5th" or "말일". */
function parsePaymentDay(text: string): number | undefined {
  if (/^(매[월달]|월)?말일?$/.test(text)) return LAST_PAYMENT_DAY;
  const day = Number(/^(?:매[월달])?(\d{1,2})(?:일|st|nd|rd|th)?$/.exec(text)?.[1]);
  return day >= 1 && day <= LAST_PAYMENT_DAY ? day : undefined;
}

function parseFee(text: string): number | undefined {
  const amountKRW = parseMoney(text.replace(/^[월\\]/, ""));
  if (amountKRW === null) return undefined;
  return amountKRW === 0 || (amountKRW >= MIN_FEE_KRW && amountKRW <= MAX_FEE_KRW)
    ? amountKRW
    : undefined;
}

/** Returns `{ [field]: value }`, or null when `cell` is not a value of that field. */
export function parseValue(
  field: ValueField,
  cell: string,
  classes: Schemas["RosterClass"][],
): PastedValues | null {
  const parsers = {
    grade: parseGrade,
    classIds: (text: string) => parseClassIds(text, classes),
    paymentDay: parsePaymentDay,
    amountKRW: parseFee,
    status: (text: string) => STATUSES.get(text.replace(/[생중]$/, "")),
  };
  const value = parsers[field](normalizeName(cell));
  return value === undefined ? null : { [field]: value };
}
