import type { Schemas } from "../../api/types";
import { MINUTES_PER_HOUR, parseHours } from "../directory/courses";

type CourseEdit = Schemas["CourseEdit"];

export interface CourseValues extends Pick<
  CourseEdit,
  "id" | "name" | "subjects" | "gradeBands" | "isRegular"
> {
  pricing: "monthly" | "hourly";
  monthlyFeeKRW: number | null;
  hourlyRateKRW: number | null;
  hoursText: string;
  extras: { label: string; amountKRW: number | null }[];
}

type PriceValues = Pick<CourseValues, "pricing" | "monthlyFeeKRW" | "hourlyRateKRW" | "hoursText">;

export function createCourseValues(course: Partial<CourseEdit> & { id: string }): CourseValues {
  const { id, name = "", subjects = [], gradeBands = [], extras = [], isRegular = true } = course;
  // Two decimal places convert back to the same number of minutes.
  const hours =
    course.monthlyMinutes && Number((course.monthlyMinutes / MINUTES_PER_HOUR).toFixed(2));
  return {
    id,
    name,
    subjects,
    gradeBands,
    extras,
    isRegular,
    pricing: "monthly",
    monthlyFeeKRW: course.monthlyFeeKRW ?? null,
    hourlyRateKRW: null,
    hoursText: hours ? String(hours) : "",
  };
}

function parseMinutes(hoursText: string): number | null {
  const hours = parseHours(hoursText);
  return hours && Math.round(hours * MINUTES_PER_HOUR);
}

/** Returns null while either input is missing or invalid. */
export function calculateHourlyRate(
  monthlyFeeKRW: number | null,
  hoursText: string,
): number | null {
  const minutes = parseMinutes(hoursText);
  return monthlyFeeKRW && minutes ? Math.round((monthlyFeeKRW * MINUTES_PER_HOUR) / minutes) : null;
}

/** Returns null while an input of the selected pricing is missing or invalid. */
export function calculateMonthlyFee(values: PriceValues): number | null {
  const { pricing, monthlyFeeKRW, hourlyRateKRW, hoursText } = values;
  if (pricing === "monthly") return Number.isNaN(monthlyFeeKRW) ? null : monthlyFeeKRW;

  const minutes = parseMinutes(hoursText);
  if (!hourlyRateKRW || !minutes) return null;
  // A rate that was derived from the fee is rounded, so multiplying it would change the fee.
  if (hourlyRateKRW === calculateHourlyRate(monthlyFeeKRW, hoursText)) return monthlyFeeKRW;
  return Math.round((hourlyRateKRW * minutes) / MINUTES_PER_HOUR);
}

/** `values` must have passed the form's validation. */
export function convertToCourseEdit(values: CourseValues): CourseEdit {
  const { id, subjects, gradeBands, isRegular } = values;
  return {
    id,
    subjects,
    gradeBands,
    isRegular,
    name: values.name.trim(),
    monthlyFeeKRW: calculateMonthlyFee(values) ?? 0,
    monthlyMinutes: parseMinutes(values.hoursText),
    extras: values.extras.map(({ label, amountKRW }) => ({
      label: label.trim(),
      amountKRW: amountKRW ?? 0,
    })),
  };
}
