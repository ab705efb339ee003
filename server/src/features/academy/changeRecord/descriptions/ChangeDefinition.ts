import type { LocalizedText } from "../../../../domain/enums.ts";
import { joinLocalizedLines } from "../../../../domain/localizedText.ts";
import type { ChangeCategory } from "../schemas.ts";

/** How the change record shows one audit action. */
export interface ChangeDefinition {
  /** Selects the filter that lists the event, and the permission that it needs. */
  category: ChangeCategory;
  createTitle: (subjectName: string) => LocalizedText;
  describeDetails?: (details: unknown, subjectName: string) => LocalizedText;
}

export function describeTransition(before: LocalizedText, after: LocalizedText): LocalizedText {
  return { ko: `${before.ko} → ${after.ko}`, en: `${before.en} → ${after.en}` };
}

/** One line for each value that changed. */
export function describeChangedValues(
  values: { before: LocalizedText; after: LocalizedText }[],
): LocalizedText {
  return joinLocalizedLines(
    values
      .filter(({ before, after }) => before.ko !== after.ko)
      .map(({ before, after }) => describeTransition(before, after)),
  );
}

/** `isoDate` is YYYY-MM or YYYY-MM-DD. */
export function describeDate(isoDate: string, format: Intl.DateTimeFormatOptions): LocalizedText {
  const date = new Date(isoDate);
  const options = { ...format, timeZone: "UTC" };
  return { ko: date.toLocaleDateString("ko", options), en: date.toLocaleDateString("en", options) };
}
