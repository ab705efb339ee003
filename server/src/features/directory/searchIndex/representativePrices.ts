import { groupItems } from "../../../collections.ts";
import type { GradeBand, Subject } from "../../../domain/enums.ts";
import type { IndexedAcademy, IndexedCourse } from "./indexedAcademy.ts";

/** "any" means that none is selected, and "unknown" that the academy states no grade band. */
export interface CoursePrice {
  subject: Subject | "any";
  gradeBand: GradeBand | "any" | "unknown";
  courseId: string;
  monthlyTotalKRW: number;
}

/** The key of a price in search_entries.monthly_totals. */
export function getPriceKey({ subject, gradeBand }: Pick<CoursePrice, "subject" | "gradeBand">) {
  return `${subject}/${gradeBand}`;
}

/** A course without a subject takes the academy's only subject. */
function getCourseSubjects(academy: IndexedAcademy, course: IndexedCourse): Subject[] {
  return course.subjects.length === 0 && academy.subjects.length === 1
    ? academy.subjects
    : course.subjects;
}

/**
 * Courses take the academy's grade bands only when none of them states one: beside "초등반", an
 * unlabelled course has no known band.
 */
function getDefaultGradeBands(
  academy: IndexedAcademy,
  courses: IndexedCourse[],
): CoursePrice["gradeBand"][] {
  if (courses.some((course) => course.gradeBands.length > 0)) return [];
  return academy.grades.length > 0 ? academy.grades : ["unknown"];
}

/** Lists each regular course once for every subject and grade band that it can represent. */
function listCoursePrices(academy: IndexedAcademy): CoursePrice[] {
  const courses = academy.courses.filter((course) => course.isRegular);
  const defaultGradeBands = getDefaultGradeBands(academy, courses);
  const prices: CoursePrice[] = [];
  for (const course of courses) {
    const monthlyTotalKRW = course.extras.reduce(
      (total, extra) => total + extra.amountKRW,
      course.monthlyFeeKRW,
    );
    for (const subject of [...getCourseSubjects(academy, course), "any" as const]) {
      for (const gradeBand of [...course.gradeBands, ...defaultGradeBands, "any" as const]) {
        prices.push({ subject, gradeBand, courseId: course.id, monthlyTotalKRW });
      }
    }
  }
  return prices;
}

/** The representative course is the median by monthly total, and the lower of two medians. */
export function listRepresentativePrices(academy: IndexedAcademy): CoursePrice[] {
  const sortedPrices = listCoursePrices(academy).sort(
    (a, b) => a.monthlyTotalKRW - b.monthlyTotalKRW,
  );
  const priceGroups = [...groupItems(sortedPrices, getPriceKey).values()];
  return priceGroups.flatMap((prices) => prices[Math.ceil(prices.length / 2) - 1] ?? []);
}
