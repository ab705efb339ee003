import { t } from "i18next";
import type { Schemas } from "../api/types";
import type { ComparisonColumn } from "../utils/comparison/columns";
import {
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

export function showComparisonLimit(): void {
  showErrorToast(t("compare.limit", { count: MAX_COMPARED_ACADEMIES }));
}

/** Returns false, and tells the user, when the comparison is full. */
export function addToComparison(
  academy: ComparableAcademy,
  course = academy.price?.course ?? null,
): boolean {
  const isInserted = insertComparisonEntry({
    academyId: academy.id,
    courseId: course?.id ?? null,
    hours: null,
    coveredHours: null,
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

function hasEnteredValues({ hours, coveredHours, addedExtras }: ComparisonEntry): boolean {
  return hours !== null || coveredHours !== null || addedExtras.length > 0;
}

/** A second press restores an unedited entry, so only one with entered values needs undo. */
export function deselectComparedAcademy(academyId: string): void {
  const { entries } = useComparisonStore.getState();
  const entry = entries.find((candidate) => candidate.academyId === academyId);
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

/** Entered hours describe one course, so choosing another discards them. */
export function switchComparedCourse(column: ComparisonColumn, course: Schemas["Course"]): void {
  if (course.id !== column.course?.id) {
    updateComparisonEntry(column.entry.academyId, { hours: null, coveredHours: null });
  }
  setComparedCourse(column, course);
}
