import { isDeepStrictEqual } from "node:util";
import { createOrderedId } from "./createOrderedId.ts";
import type { Course, StoredCourse } from "./listing.ts";

export interface CourseChanges {
  upsertedCourses: StoredCourse[];
  deletedCourseIds: string[];
}

function hasSameName(stored: Course, incoming: Course): boolean {
  return stored.name === incoming.name;
}

function hasSameTerms(stored: Course, incoming: Course): boolean {
  return (
    hasSameName(stored, incoming) &&
    stored.monthlyFeeKRW === incoming.monthlyFeeKRW &&
    stored.monthlyMinutes === incoming.monthlyMinutes &&
    isDeepStrictEqual(stored.extras, incoming.extras)
  );
}

/**
 * Returns the writes that turn `storedCourses` into `incomingCourses`. Saved comparisons refer to
 * course ids, so a course keeps its id for as long as it keeps its name.
 */
export function diffCourses(
  academyId: string,
  storedCourses: StoredCourse[],
  incomingCourses: Course[],
): CourseChanges {
  const unmatchedCourses = [...storedCourses];
  const matches = new Map<Course, StoredCourse>();

  // Names repeat within an academy, so identical courses are paired first.
  for (const isMatch of [hasSameTerms, hasSameName]) {
    for (const incoming of incomingCourses) {
      if (matches.has(incoming)) continue;
      const stored = unmatchedCourses.find((course) => isMatch(course, incoming));
      if (!stored) continue;
      matches.set(incoming, stored);
      unmatchedCourses.splice(unmatchedCourses.indexOf(stored), 1);
    }
  }

  const upsertedCourses = incomingCourses.flatMap((incoming, sortIndex) => {
    const stored = matches.get(incoming);
    const course = { id: stored?.id ?? createOrderedId(), academyId, sortIndex, ...incoming };
    return isDeepStrictEqual(course, stored) ? [] : [course];
  });
  return { upsertedCourses, deletedCourseIds: unmatchedCourses.map((course) => course.id) };
}
