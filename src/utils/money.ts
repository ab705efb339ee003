import { t } from "i18next";
import { getLanguage } from "../locales/i18n";

export const MAX_AMOUNT_KRW = 99_999_999;

const MINUS_SIGN = "−";
const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "320,000원" or "₩320,000". */
export function formatMoney(amountKRW: number): string {
  const text = t("formats.money", { amount: formatNumber(Math.abs(Math.round(amountKRW))) });
  return amountKRW < 0 ? MINUS_SIGN + text : text;
}

export function formatSignedMoney(amountKRW: number): string {
  return amountKRW > 0 ? `+${formatMoney(amountKRW)}` : formatMoney(amountKRW);
}

/** Returns "+20%" for a `ratio` of 0.2. Hermes has no `signDisplay` on iOS. */
export function formatSignedPercent(ratio: number): string {
  const percent = Math.round(Math.abs(ratio) * 100);
  if (percent === 0) return ratio === 0 ? "0%" : t("formats.underOnePercent");
  return `${ratio > 0 ? "+" : MINUS_SIGN}${formatNumber(percent)}%`;
}

/** Returns "62만" or "620K", for chart marks. Hermes has no compact notation on iOS. */
export function formatCompactMoney(amountKRW: number): string {
  const formatInUnit = (unitSize: number, unit: string) => {
    const value = amountKRW / unitSize;
    return `${Number(value.toFixed(Math.abs(value) < 10 ? 1 : 0))}${unit}`;
  };
  if (Math.abs(amountKRW) < 10_000) return formatNumber(Math.round(amountKRW));
  if (getLanguage() === "ko") return formatInUnit(10_000, "만");
  return Math.abs(amountKRW) < 999_500 ? formatInUnit(1000, "K") : formatInUnit(1_000_000, "M");
}

const AMOUNT_PATTERN = /^(?:(\d+(?:\.\d+)?)만)?(?:(\d+(?:\.\d+)?)천)?(\d+)?$/;
/** In speech "3만5" is 35,000, and read literally it is 30,005. */
const AMBIGUOUS_AMOUNT_PATTERN = /[만천]\d$/;

/** Reads "300,000", "300000원", "30만" or "32만 5천". Returns null for any other text. */
export function parseMoney(text: string): number | null {
  const compactText = text
    .normalize("NFKC")
    .replace(/[\s,]/g, "")
    .replace(/^₩|(원|krw|won)$/gi, "");
  const match = compactText === "" ? null : AMOUNT_PATTERN.exec(compactText);
  if (!match || AMBIGUOUS_AMOUNT_PATTERN.test(compactText)) return null;

  const [, tenThousands = 0, thousands = 0, ones = 0] = match;
  return Math.round(Number(tenThousands) * 10_000 + Number(thousands) * 1000 + Number(ones));
}

/** Adds thousands separators to typed digits, and leaves any other text as typed. */
export function formatMoneyInput(text: string): string {
  if (!/^[\d,]+$/.test(text)) return text;
  return text.replace(/,/g, "").replace(/\B(?=(\d{3})+$)/g, ",");
}
