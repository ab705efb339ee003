import { gradeBandSchema, type GradeBand, type Subject } from "../../../domain/enums.ts";
import type { IndexedAcademy, IndexedCourse } from "./indexedAcademy.ts";

/** "any" means that none is selected. */
export type SubjectKey = Subject | "any";
type GradeBandKey = GradeBand | "any";

interface RepresentativePrice {
  subject: SubjectKey;
  gradeBand: GradeBandKey;
  /** With no subject selected, an art course is still compared with art, not with every subject. */
  comparedSubject: SubjectKey;
  course: IndexedCourse;
}

const GRADE_BAND_KEYS: GradeBandKey[] = ["any", ...gradeBandSchema.options];

/** The key of a price in search_entries.monthly_totals. */
export function getPriceKey(subject: SubjectKey, gradeBand: GradeBandKey): string {
  return `${subject}/${gradeBand}`;
}

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Cheapest first. A course without a subject takes the academy's only subject. */
function listRegularCourses(academy: IndexedAcademy): IndexedCourse[] {
  const defaultSubjects = academy.subjects.length === 1 ? academy.subjects : [];
  return academy.courses
    .filter((course) => course.isRegular)
    .map((course) =>
      course.subjects.length > 0 ? course : { ...course, subjects: defaultSubjects },
    )
    .sort((a, b) => a.monthlyTotalKRW - b.monthlyTotalKRW);
}

function filterBySubject(courses: IndexedCourse[], subject: SubjectKey): IndexedCourse[] {
  return courses.filter((course) => subject === "any" || course.subjects.includes(subject));
}

/** The courses of `gradeBand`, or else those that name no band. */
function filterByGradeBand(courses: IndexedCourse[], gradeBand: GradeBandKey): IndexedCourse[] {
  if (gradeBand === "any") return courses;
  const bandCourses = courses.filter((course) => course.gradeBands.includes(gradeBand));
  if (bandCourses.length > 0) return bandCourses;
  return courses.filter((course) => course.gradeBands.length === 0);
}

/** The representative course is the median by monthly total, and the lower of two medians. */
export function listRepresentativePrices(academy: IndexedAcademy): RepresentativePrice[] {
  const regularCourses = listRegularCourses(academy);
  const subjects = new Set<SubjectKey>(regularCourses.flatMap((course) => course.subjects));
  const prices: RepresentativePrice[] = [];
  for (const subject of subjects.add("any")) {
    for (const gradeBand of GRADE_BAND_KEYS) {
      const courses = filterByGradeBand(filterBySubject(regularCourses, subject), gradeBand);
      const course = courses[Math.ceil(courses.length / 2) - 1];
      if (!course) continue;
      const comparedSubject = findOnlyItem(course.subjects) ?? subject;
      prices.push({ subject, gradeBand, comparedSubject, course });
    }
  }
  return prices;
}

/** Rounded to a won. Extras are not part of the rate. */
export function calculateHourlyRate(
  course: Pick<IndexedCourse, "monthlyFeeKRW" | "monthlyMinutes">,
): number | null {
  const { monthlyFeeKRW, monthlyMinutes } = course;
  return monthlyMinutes === null ? null : Math.round((monthlyFeeKRW * 60) / monthlyMinutes);
}
