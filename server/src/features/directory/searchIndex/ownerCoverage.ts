import type { IndexedAcademy } from "./indexedAcademy.ts";

/** Returns null when both lists have values and share none. An empty list is unknown. */
function intersectValues<Value>(courseValues: Value[], ownerValues: Value[]): Value[] | null {
  const values = courseValues.filter((value) => ownerValues.includes(value));
  return values.length === 0 && courseValues.length > 0 && ownerValues.length > 0 ? null : values;
}

/** A course must not match or price a subject or grade band that an edit has removed. */
export function applyOwnerCoverage(academy: IndexedAcademy): IndexedAcademy {
  const courses = academy.courses.flatMap((course) => {
    const subjects = academy.editedFields.includes("subjects")
      ? intersectValues(course.subjects, academy.subjects)
      : course.subjects;
    const gradeBands = academy.editedFields.includes("grades")
      ? intersectValues(course.gradeBands, academy.grades)
      : course.gradeBands;
    return subjects && gradeBands ? [{ ...course, subjects, gradeBands }] : [];
  });
  return { ...academy, courses };
}
