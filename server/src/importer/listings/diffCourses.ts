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

/** Pairs each incoming course with at most one stored course, and returns the stored ones left. */
function matchCourses(storedCourses: StoredCourse[], incomingCourses: Course[]) {
  const unmatchedCourses = [...storedCourses];
  const matches = new Map<Course, StoredCourse>();

  function addMatches(isMatch: (stored: Course, incoming: Course) => boolean): void {
    for (const incoming of incomingCourses.filter((course) => !matches.has(course))) {
      const stored = unmatchedCourses.find((course) => isMatch(course, incoming));
      if (!stored) continue;
      matches.set(incoming, stored);
      unmatchedCourses.splice(unmatchedCourses.indexOf(stored), 1);
    }
  }

  // Names repeat within an academy, so identical courses are paired first.
  addMatches(hasSameTerms);
  addMatches(hasSameName);
  return { matches, unmatchedCourses };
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
  const { matches, unmatchedCourses } = matchCourses(storedCourses, incomingCourses);
  const upsertedCourses = incomingCourses.flatMap((incoming, sortIndex) => {
    const stored = matches.get(incoming);
    const course = { id: stored?.id ?? createOrderedId(), academyId, sortIndex, ...incoming };
    return isDeepStrictEqual(course, stored) ? [] : [course];
  });
  return { upsertedCourses, deletedCourseIds: unmatchedCourses.map((course) => course.id) };
}
