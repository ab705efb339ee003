import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { RosterEntryValues } from "../../types/roster";

/** Falls on the last day of every month. */
export const LAST_PAYMENT_DAY = 31;

/** Returns "매월 5일" or "매월 말일". */
export function formatPaymentDay(day: number): string {
  return day === LAST_PAYMENT_DAY ? t("billing.lastDay") : t("billing.dayOfMonth", { day });
}

export function listClassNames(classIds: string[], classes: Schemas["RosterClass"][]): string[] {
  return classes.filter(({ id }) => classIds.includes(id)).map(({ name }) => name);
}

/** Returns the names of the entry's classes, or else its grade. */
export function describeClasses(
  { classIds, grade }: Pick<RosterEntryValues, "classIds" | "grade">,
  classes: Schemas["RosterClass"][],
): string {
  const names = listClassNames(classIds, classes);
  if (names.length > 0) return names.join(", ");
  return grade ? t(`domain.childGrade.${grade}`) : t("roster.noClass");
}
