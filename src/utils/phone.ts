import { valueRules } from "../api/fieldLimits";

const PHONE_PATTERN = new RegExp(valueRules.Phone.pattern);

/** Returns the digits of a Korean number, with +82 replaced by the leading 0. */
export function normalizePhone(text: string): string {
  return text
    .normalize("NFKC")
    .trim()
    .replace(/^\+82[\s-]*0?/, "0")
    .replace(/\D/g, "");
}

export function isValidPhone(digits: string): boolean {
  return PHONE_PATTERN.test(digits);
}

/** Adds hyphens to a complete or partly typed number. */
export function formatPhone(text: string): string {
  const digits = normalizePhone(text);
  const prefix = /^(02|050\d|1\d{3}|\d{0,3})/.exec(digits)?.[0] ?? "";
  const rest = digits.slice(prefix.length);
  const middleLength = rest.length > 4 && rest.length < 8 && prefix !== "010" ? 3 : 4;
  return [prefix, rest.slice(0, middleLength), rest.slice(middleLength)].filter(Boolean).join("-");
}
