import { t } from "i18next";
import type { Schemas } from "../api/types";
import type { ComparisonColumn } from "../utils/comparison/columns";
import { hasEnteredValues } from "../utils/comparison/entries";
import {
  findComparisonEntry,
  insertComparisonEntry,
  MAX_COMPARED_ACADEMIES,
  removeComparisonEntry,
  updateComparisonEntry,
  useComparisonStore,
  type ComparisonEntry,
} from "./comparison";
import { saveComparisonSnapshot } from "./comparisonSnapshots";
import { showErrorToast, showSuccessToast } from "./toast";

export type ComparableAcademy = Pick<Schemas["AcademyCard"], "id" | "name" | "price">;

/** Entered hours and a quoted fee describe one course, so choosing another resets them. */
const EMPTY_COURSE_VALUES = { hours: null, coveredHours: null, quotedFeeKRW: null };

export function showComparisonLimit(): void {
  showErrorToast(t("compare.limit", { count: MAX_COMPARED_ACADEMIES }));
}

/** Returns false, and notifies the user, when the comparison is full. */
export function addToComparison(
  academy: ComparableAcademy,
  course = academy.price?.course ?? null,
): boolean {
  // The column's snapshot holds the course that the user chose, which `course` must not replace.
  if (findComparisonEntry(academy.id)) return true;

  const isInserted = insertComparisonEntry({
    academyId: academy.id,
    courseId: course?.id ?? null,
    ...EMPTY_COURSE_VALUES,
    addedExtras: [],
  });
  if (isInserted)
    saveComparisonSnapshot({ academyId: academy.id, academyName: academy.name, course });
  else showComparisonLimit();
  return isInserted;
}

/** Offers undo, because the entry holds the hours and extras that the user entered. */
export function removeFromComparisonWithUndo(entry: ComparisonEntry): void {
  const index = useComparisonStore.getState().entries.indexOf(entry);
  removeComparisonEntry(entry.academyId);
  showSuccessToast(t("compare.removed"), {
    label: t("common.undo"),
    onPress() {
      if (!insertComparisonEntry(entry, index)) showComparisonLimit();
    },
  });
}

/** A second press restores an unedited entry, so only one with entered values needs undo. */
export function deselectComparedAcademy(academyId: string): void {
  const entry = findComparisonEntry(academyId);
  if (entry && hasEnteredValues(entry)) removeFromComparisonWithUndo(entry);
  else removeComparisonEntry(academyId);
}

/** Makes `course` the column's course, and the baseline for later changes. */
export function setComparedCourse(
  { entry, academyName }: ComparisonColumn,
  course: Schemas["Course"] | null,
): void {
  saveComparisonSnapshot({ academyId: entry.academyId, academyName, course });
  updateComparisonEntry(entry.academyId, { courseId: course?.id ?? null });
}

export function switchComparedCourse(column: ComparisonColumn, course: Schemas["Course"]): void {
  if (course.id !== column.course?.id) {
    updateComparisonEntry(column.entry.academyId, EMPTY_COURSE_VALUES);
  }
  setComparedCourse(column, course);
}

/** Applies a course that was chosen outside the table to its academy's column, if there is one. */
export function switchComparedCourseWithUndo(academy: Schemas["Academy"], courseId: string): void {
  const entry = findComparisonEntry(academy.id);
  if (!entry || entry.courseId === courseId) return;

  function applyEntry(nextEntry: ComparisonEntry) {
    const course = academy.courses.find(({ id }) => id === nextEntry.courseId) ?? null;
    saveComparisonSnapshot({ academyId: academy.id, academyName: academy.name, course });
    updateComparisonEntry(academy.id, nextEntry);
  }

  applyEntry({ ...entry, ...EMPTY_COURSE_VALUES, courseId });
  showSuccessToast(t("compare.course.switched"), {
    label: t("common.undo"),
    onPress: () => applyEntry(entry),
  });
}
