import { childGradeSchema, type ChildGrade } from "../../../domain/enums.ts";
import { phoneSchema } from "../../../domain/fields.ts";
import type { RosterStatus } from "../rosterEntries/schemas.ts";

// Each parser returns null for text that it cannot read with certainty.

/** An amount outside this range is more likely in another unit, or two numbers run together. */
const MIN_FEE_KRW = 10_000;
const MAX_FEE_KRW = 5_000_000;
const LAST_PAYMENT_DAY = 31;

const GRADES = childGradeSchema.options;
const GRADE_BANDS: Record<string, string> = { 초: "elementary", 중: "middle", 고: "high" };
const STATUS_PATTERNS: [RosterStatus, RegExp][] = [
  ["active", /^((재원|재학|수강|등록)[생중]?|active)$/],
  ["paused", /^(휴[원학회][생중]?|paused)$/],
  ["withdrawn", /^(퇴[원회]생?|withdrawn)$/],
];

/** The form in which text is compared: without case and spaces. */
export function compactText(text: string): string {
  return text.toLowerCase().replaceAll(/\s/g, "");
}

/** Reads "중1", "초등 3학년", "7세" or "Grade 7". A bare "2" takes its band from `school`. */
export function parseGrade(cell: string, school = ""): ChildGrade | null {
  const text = compactText(cell).replace(/\.0+$/, "");
  if (/^(유아|유치[원부]?|미취학|만?[3-7][세살]|preschool)$/.test(text)) return "preschool";
  if (/^(성인|[재n]수생?|adult)$/.test(text)) return "adult";
  if (/^(grade[1-6]|(grade)?([7-9]|1[0-2]))$/.test(text))
    return GRADES[Number(text.replace("grade", ""))] ?? null;

  const match = /^(?!예비)(?:[가-힣]*?([초중고])등?(?:학교|학생|부)?-?)?(\d)(?:학년)?$/.exec(text);
  if (!match) return null;
  const year = Number(match[2]);
  const schoolBand = /([초중고])(?:등?학교)?$/.exec(school)?.[1];
  // Only an elementary school has more than three years.
  const band = match[1] ?? schoolBand ?? (year > 3 ? "초" : "");
  return GRADES.find((grade) => grade === `${GRADE_BANDS[band]}${year}`) ?? null;
}

/** Reads "5", "5일", "매월 5일", "5th", "말일", or the day of "2027-01-05" and "1월 5일". */
export function parsePaymentDay(cell: string): number | null {
  const text = compactText(cell).replace(/t00:.*|\.0*$/, "");
  if (/^(매[월달]|월)?말일?$/.test(text)) return LAST_PAYMENT_DAY;
  const pattern =
    /^(?:매[월달]|\d{4}[-./]\d\d?[-./]|(?:\d{4}년)?\d\d?월)?(\d\d?)(?:일|st|nd|rd|th)?$/;
  const day = Number(pattern.exec(text)?.[1]);
  return day >= 1 && day <= LAST_PAYMENT_DAY ? day : null;
}

/** Reads "280,000", "₩280000", "30만원" or "32만 5천", and "30" under a heading with "만원". */
export function parseFee(cell: string, heading = ""): number | null {
  const text = compactText(cell)
    .replaceAll(/^(월|₩|￦|\\|krw)|(원|₩|krw|won)$/g, "")
    .replaceAll(/[,.'](?=\d{3}(?!\d))/g, "");
  if (/^(무료|면제)$/.test(text)) return 0;
  // Ambiguous: in speech "3만5" is 35,000, and read literally it is 30,005.
  if (/[만천]\d$/.test(text)) return null;
  const match = /^(?=\d)(?:(\d+(?:\.\d+)?)만)?(?:(\d+)천)?(\d+(?:\.\d+)?)?$/.exec(text);
  if (!match) return null;

  const [, tenThousands = 0, thousands = 0, ones = 0] = match;
  const amount = Number(tenThousands) * 10_000 + Number(thousands) * 1000 + Number(ones);
  const unitKRW = amount < MIN_FEE_KRW && compactText(heading).includes("만원") ? 10_000 : 1;
  const amountKRW = Math.round(amount * unitKRW);
  return amount === 0 || (amountKRW >= MIN_FEE_KRW && amountKRW <= MAX_FEE_KRW) ? amountKRW : null;
}

export function parseStatus(cell: string): RosterStatus | null {
  return STATUS_PATTERNS.find(([, pattern]) => pattern.test(compactText(cell)))?.[0] ?? null;
}

function parsePhone(text: string): string | undefined {
  const digits = text
    .replace(/\.00?$/, "")
    .replaceAll(/\D/g, "")
    .replace(/^820?/, "0")
    // A spreadsheet drops the leading zero of a mobile number that it stores as a number.
    .replace(/^1[016-9]\d{7,8}$/, "0$&");
  return phoneSchema.safeParse(digits).data;
}

/** Reads one number or a list. Scientific notation has lost digits. */
export function parsePhones(cell: string): string[] | null {
  if (/e\+/i.test(cell)) return null;
  const phones = cell.split(/[,/;]|(?<=\d{4}\)?) (?=01\d[- ]?\d{3})/).map(parsePhone);
  return phones.every((phone) => phone !== undefined) ? phones : null;
}

/** A separator between weekdays, as in "월/수반", is part of one name. */
export function splitClassNames(cell: string): string[] {
  return cell
    .split(/(?<![월화수목금토])[,/+]|[,/+](?! ?[화수목금토일])/)
    .map((name) => name.trim())
    .filter((name) => name !== "");
}
