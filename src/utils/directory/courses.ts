import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { normalizeName } from "../names";

export const MINUTES_PER_HOUR = 60;
export const MIN_MONTHLY_HOURS = 0.5;
export const MAX_MONTHLY_HOURS = 31 * 24;

/** From here on, a decimal would overstate the precision of approximate hours. */
const MIN_WHOLE_HOURS = 10;

/** A price within this many percent of the average counts as similar. */
const SIMILAR_PRICE_PERCENT = 5;

export function getListedHours({ monthlyMinutes }: Schemas["Course"]): number | null {
  return monthlyMinutes === null ? null : monthlyMinutes / MINUTES_PER_HOUR;
}

export function roundHours(hours: number): number {
  return Number(hours.toFixed(1));
}

/** Returns "16.5시간", or "약 22시간" for hours that are estimated or rounded. */
export function formatHours(hours: number, isEstimated = false): string {
  if (!isEstimated && roundHours(hours) === hours) return t("academyDetail.hours", { hours });
  const approximateHours = hours < MIN_WHOLE_HOURS ? roundHours(hours) : Math.round(hours);
  return t("academyDetail.estimatedHours", { hours: approximateHours });
}

const HOURS_PATTERN = /^(\d+\.?\d*|\.\d+)(?:(?:시간|h|hours?)(?:([0-5]?\d)(?:분|m|min))?)?$/;

/** Reads "16", "16.5", "16,5" or "16시간 30분". Returns null for other text or an impossible month. */
export function parseHours(text: string): number | null {
  const compactText = text.normalize("NFKC").toLowerCase().replace(/\s/g, "");
  // Some keypads have a decimal comma. Before three digits it is a thousands separator.
  const match = HOURS_PATTERN.exec(compactText.replace(/,(?!\d{3})/, "."));
  if (!match) return null;

  const hours = Number(match[1]) + Number(match[2] ?? 0) / MINUTES_PER_HOUR;
  return hours >= MIN_MONTHLY_HOURS && hours <= MAX_MONTHLY_HOURS ? hours : null;
}

/** Translates the labels that education offices use, and returns any other label as it is. */
export function formatExtraLabel(label: string): string {
  const translations = Object.entries(t("compare.extras.commonLabels", { returnObjects: true }));
  return translations.find(([officialLabel]) => officialLabel === label)?.[1] ?? label;
}

/** `differencePercent` is negative below the average. */
export function classifyDifference(differencePercent: number) {
  if (Math.abs(differencePercent) < SIMILAR_PRICE_PERCENT) return "similar";
  return differencePercent < 0 ? "lower" : "higher";
}

export function compareWithAverage(amountKRW: number, averageKRW: number) {
  const percent = Math.round((Math.abs(amountKRW - averageKRW) / averageKRW) * 100);
  const position = classifyDifference(amountKRW < averageKRW ? -percent : percent);
  return { position, percent } as const;
}

/** The courses whose name contains `nameQuery`: the selected one, the regular ones, then the rest. */
export function filterCourses<Course extends Pick<Schemas["Course"], "id" | "name" | "isRegular">>(
  courses: Course[],
  nameQuery: string,
  selectedCourseId?: string,
): Course[] {
  const matches = courses.filter(({ name }) =>
    normalizeName(name).includes(normalizeName(nameQuery)),
  );
  const unselectedMatches = matches.filter(({ id }) => id !== selectedCourseId);
  return [
    ...matches.filter(({ id }) => id === selectedCourseId),
    ...unselectedMatches.filter((course) => course.isRegular),
    ...unselectedMatches.filter((course) => !course.isRegular),
  ];
}
