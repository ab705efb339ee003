import type { LocalizedText } from "./enums.ts";

export function formatLocalizedAmount(amountKRW: number): LocalizedText {
  const digits = amountKRW.toLocaleString("en-US");
  return { ko: `${digits}원`, en: `₩${digits}` };
}

export function joinLocalizedLines(lines: LocalizedText[]): LocalizedText {
  return { ko: lines.map(({ ko }) => ko).join("\n"), en: lines.map(({ en }) => en).join("\n") };
}

export function appendReason(text: LocalizedText, reason?: string): LocalizedText {
  if (reason === undefined) return text;
  return { ko: `${text.ko} 사유: ${reason}`, en: `${text.en} Reason: ${reason}` };
}

/** A display name such as "지우 어머님" already ends with the honorific. */
export function appendHonorific(name: string): string {
  return name.endsWith("님") ? name : `${name} 님`;
}
