import type { GradeBand, Subject } from "../../domain/enums.ts";
import { isRegularCourse } from "../../domain/regularCourse.ts";
import { findCourseGradeBands, findGradeBands } from "../parsers/gradeBands.ts";
import { parseLabelMinutes } from "../parsers/labelMinutes.ts";
import { findSubjects } from "../parsers/subjects.ts";
import { findLabelExtras, parseTuitionText } from "../parsers/tuitionText.ts";
import { isPlausibleFee } from "../parsers/values.ts";
import type { OfficeCourse } from "../tuition/tuitionRow.ts";
import type { Course } from "./listing.ts";

/** What a course inherits from its academy when its own name, such as "초급A", does not say. */
export interface CourseDefaults {
  subjects: Subject[];
  gradeBands: GradeBand[];
}

const UNNAMED_COURSE_NAME = "일반 수업";
const MIN_HOURLY_RATE_KRW = 1000;
const MAX_HOURLY_RATE_KRW = 100_000;
const MAX_MONTHLY_MINUTES = 400 * 60;
const DAYS_PER_MONTH = 30;
const MONTHLY_PERIOD_TOLERANCE_DAYS = 2;

function pickFirstNonEmpty<Item>(...lists: Item[][]): Item[] {
  return lists.find((list) => list.length > 0) ?? [];
}

/** Minutes that give an absurd hourly rate are a typing error, so they become unknown. */
function keepPlausibleMinutes(minutes: number | null | undefined, feeKRW: number): number | null {
  if (!minutes || minutes > MAX_MONTHLY_MINUTES) return null;
  const hourlyRateKRW = (feeKRW / minutes) * 60;
  return hourlyRateKRW >= MIN_HOURLY_RATE_KRW && hourlyRateKRW <= MAX_HOURLY_RATE_KRW
    ? minutes
    : null;
}

/** Replaces a blank label or "0", and prefixes a bare number. */
function formatCourseName(label: string): string {
  if (/\p{L}/u.test(label)) return label;
  return /[1-9]/.test(label) ? `${UNNAMED_COURSE_NAME} ${label}` : UNNAMED_COURSE_NAME;
}

function removeDuplicates(courses: Course[]): Course[] {
  const getKey = (course: Course) =>
    JSON.stringify([course.name, course.monthlyFeeKRW, course.monthlyMinutes, course.extras]);
  return [...new Map(courses.map((course) => [getKey(course), course])).values()];
}

export function buildNeisCourses(tuitionText: string, defaults: CourseDefaults): Course[] {
  if (tuitionText === "") return [];
  const items = parseTuitionText(tuitionText).filter((item) => isPlausibleFee(item.amountKRW));
  const courses = items.map(({ label, amountKRW }) => {
    const labelMinutes = parseLabelMinutes(label);
    const monthlyMinutes = keepPlausibleMinutes(labelMinutes?.monthlyMinutes, amountKRW);
    const subjects = pickFirstNonEmpty(findSubjects(label), defaults.subjects);
    return {
      name: formatCourseName(label),
      subjects,
      gradeBands: pickFirstNonEmpty(findCourseGradeBands(label, subjects), defaults.gradeBands),
      monthlyFeeKRW: amountKRW,
      monthlyMinutes,
      areMinutesEstimated: monthlyMinutes !== null && labelMinutes?.isEstimated === true,
      extras: findLabelExtras(label),
      isRegular: isRegularCourse({ name: label, monthlyFeeKRW: amountKRW }),
    };
  });
  return removeDuplicates(courses);
}

/** Returns "3개월" or "14일", or null for one month. Offices leave a monthly period blank or zero. */
function formatIrregularPeriod({ periodMonths, periodDays }: OfficeCourse): string | null {
  const dayCount = periodMonths * DAYS_PER_MONTH + periodDays;
  if (dayCount === 0 || Math.abs(dayCount - DAYS_PER_MONTH) <= MONTHLY_PERIOD_TOLERANCE_DAYS) {
    return null;
  }
  const months = periodMonths > 0 ? `${periodMonths}개월` : "";
  const days = periodDays > 0 ? `${periodDays}일` : "";
  return `${months} ${days}`.trim();
}

export function buildOfficeCourses(
  officeCourses: OfficeCourse[],
  defaults: CourseDefaults,
): Course[] {
  const courses = officeCourses.map((course) => {
    const { category, feeKRW } = course;
    const categorySubjects = findSubjects(category);
    // A category is a usable name when it is a subject (음악), not a legal class (보통교과).
    const name = formatCourseName(course.name || (categorySubjects.length > 0 ? category : ""));
    const period = formatIrregularPeriod(course);
    const subjects = pickFirstNonEmpty(findSubjects(name), categorySubjects, defaults.subjects);
    return {
      name: period && !name.includes(period) ? `${name} (${period})` : name,
      subjects,
      gradeBands: pickFirstNonEmpty(
        findCourseGradeBands(name, subjects),
        findGradeBands(category),
        defaults.gradeBands,
      ),
      monthlyFeeKRW: feeKRW,
      monthlyMinutes: period ? null : keepPlausibleMinutes(course.minutes, feeKRW),
      areMinutesEstimated: false,
      extras: course.extras,
      isRegular: !period && isRegularCourse({ name, monthlyFeeKRW: feeKRW }),
    };
  });
  return removeDuplicates(courses);
}
