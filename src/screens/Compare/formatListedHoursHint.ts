import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { formatHours, getListedHours } from "../../utils/directory/courses";

/** States that an empty field uses the listed hours. Undefined when `course` lists none. */
export function formatListedHoursHint(course: Schemas["Course"] | null): string | undefined {
  const hours = course && getListedHours(course);
  if (hours === null) return undefined;
  return t("compare.hours.listedHint", { hours: formatHours(hours, course?.areMinutesEstimated) });
}
