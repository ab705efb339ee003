import type { RequestBody, Schemas } from "../../api/types";
import { sumBy } from "../collections";

type CourseEdit = Schemas["CourseEdit"];

/** Unsaved changes. They are saved together, so that parents get one notification for all. */
type CourseDraft = RequestBody<"saveCourses">;

export const EMPTY_COURSE_DRAFT: CourseDraft = { courses: [], deletedCourseIds: [] };

export interface DraftCourse extends CourseEdit {
  change: "added" | "edited" | "deleted" | null;
  storedTotalKRW: number | null;
}

export function calculateCourseTotal({ monthlyFeeKRW, extras }: CourseEdit): number {
  return monthlyFeeKRW + sumBy(extras, ({ amountKRW }) => amountKRW);
}

export function revertDraftCourse(draft: CourseDraft, courseId: string): CourseDraft {
  return {
    courses: draft.courses.filter(({ id }) => id !== courseId),
    deletedCourseIds: draft.deletedCourseIds.filter((id) => id !== courseId),
  };
}

export function putDraftCourse(draft: CourseDraft, course: CourseEdit): CourseDraft {
  const courses = draft.courses.some(({ id }) => id === course.id)
    ? draft.courses.map((other) => (other.id === course.id ? course : other))
    : [...draft.courses, course];
  return { ...draft, courses };
}

export function deleteDraftCourse(draft: CourseDraft, { id, change }: DraftCourse): CourseDraft {
  const { courses, deletedCourseIds } = revertDraftCourse(draft, id);
  return {
    courses,
    deletedCourseIds: change === "added" ? deletedCourseIds : [...deletedCourseIds, id],
  };
}

/** Added courses come first, where they are visible in a long list. */
export function listDraftCourses(storedCourses: CourseEdit[], draft: CourseDraft): DraftCourse[] {
  const addedCourses = draft.courses
    .filter((course) => !storedCourses.some(({ id }) => id === course.id))
    .map((course): DraftCourse => ({ ...course, change: "added", storedTotalKRW: null }));

  const knownCourses = storedCourses.map((stored): DraftCourse => {
    const storedTotalKRW = calculateCourseTotal(stored);
    const edited = draft.courses.find(({ id }) => id === stored.id);
    if (edited) return { ...edited, change: "edited", storedTotalKRW };
    const change = draft.deletedCourseIds.includes(stored.id) ? "deleted" : null;
    return { ...stored, change, storedTotalKRW };
  });
  return [...addedCourses, ...knownCourses];
}
