import type { LocalizedText } from "./enums.ts";

export function formatLocalizedAmount(amountKRW: number): LocalizedText {
  const digits = Math.abs(amountKRW).toLocaleString("en-US");
  const sign = amountKRW < 0 ? "-" : "";
  return { ko: `${sign}${digits}원`, en: `${sign}₩${digits}` };
}

function joinLocalizedTexts(texts: LocalizedText[], separator: string): LocalizedText {
  return {
    ko: texts.map(({ ko }) => ko).join(separator),
    en: texts.map(({ en }) => en).join(separator),
  };
}

export function joinLocalizedLines(lines: LocalizedText[]): LocalizedText {
  return joinLocalizedTexts(lines, "\n");
}

export function joinLocalizedParts(parts: LocalizedText[]): LocalizedText {
  return joinLocalizedTexts(parts, " · ");
}

export function appendReason(text: LocalizedText, reason?: string): LocalizedText {
  if (reason === undefined) return text;
  return { ko: `${text.ko} 사유: ${reason}`, en: `${text.en} Reason: ${reason}` };
}

/** A display name such as "지우 어머님" already ends with the honorific. */
export function appendHonorific(name: string): string {
  return name.endsWith("님") ? name : `${name} 님`;
}
