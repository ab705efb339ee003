import type { GradeBand, Subject } from "./enums.ts";

interface Coverage {
  subjects: Subject[];
  grades: GradeBand[];
}

interface CoveringCourse {
  subjects: Subject[];
  gradeBands: GradeBand[];
}

function applyDifference<Value>(values: Value[], before: Value[], after: Value[]): Value[] {
  const keptValues = values.filter((value) => after.includes(value) || !before.includes(value));
  const addedValues = after.filter((value) => !before.includes(value));
  return [...new Set([...keptValues, ...addedValues])];
}

/**
 * An academy gains a subject or grade band with its first such course, and loses it with its last.
 * Any other value stays as it is, since an academy need not publish a course for all it teaches.
 */
export function updateCoverage(
  { subjects, grades }: Coverage,
  coursesBefore: CoveringCourse[],
  coursesAfter: CoveringCourse[],
): Coverage {
  const listSubjects = (courses: CoveringCourse[]) => courses.flatMap((course) => course.subjects);
  const listBands = (courses: CoveringCourse[]) => courses.flatMap((course) => course.gradeBands);
  return {
    subjects: applyDifference(subjects, listSubjects(coursesBefore), listSubjects(coursesAfter)),
    grades: applyDifference(grades, listBands(coursesBefore), listBands(coursesAfter)),
  };
}
