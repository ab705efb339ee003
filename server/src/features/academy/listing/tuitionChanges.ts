import { sumBy } from "../../../collections.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { formatLocalizedAmount, joinLocalizedLines } from "../../../domain/localizedText.ts";
import type { CourseChanges, CourseEdit } from "./schemas.ts";

const MAX_LISTED_CHANGE_COUNT = 3;
/** Bounds the work of a merge. Changes beyond it would only raise the "and N more" count. */
const MAX_MERGED_CHANGE_COUNT = 1000;

export interface AmountChange {
  label: string;
  /** Null for a new course or extra. */
  oldKRW: number | null;
  /** Null for a deleted course or extra. */
  newKRW: number | null;
}

function sumExtras({ extras }: CourseEdit, label: string): number | null {
  const matchingExtras = extras.filter((extra) => extra.label === label);
  return matchingExtras.length === 0 ? null : sumBy(matchingExtras, (extra) => extra.amountKRW);
}

function serializeExtraAmounts({ extras }: CourseEdit): string {
  return extras
    .map(({ amountKRW }) => String(amountKRW))
    .toSorted()
    .join();
}

function findExtraChanges(oldCourse: CourseEdit, newCourse: CourseEdit): AmountChange[] {
  // Renaming or reordering extras changes no amount.
  if (serializeExtraAmounts(oldCourse) === serializeExtraAmounts(newCourse)) return [];

  const labels = new Set([...oldCourse.extras, ...newCourse.extras].map(({ label }) => label));
  return [...labels].map((label) => ({
    label: `${newCourse.name} ${label}`,
    oldKRW: sumExtras(oldCourse, label),
    newKRW: sumExtras(newCourse, label),
  }));
}

function findCourseChanges(oldCourse: CourseEdit | undefined, course: CourseEdit): AmountChange[] {
  const feeChange = {
    label: course.name,
    oldKRW: oldCourse?.monthlyFeeKRW ?? null,
    newKRW: course.monthlyFeeKRW,
  };
  return oldCourse ? [feeChange, ...findExtraChanges(oldCourse, course)] : [feeChange];
}

/** A course that replaces a deleted one of the same name is compared with that one. */
export function findAmountChanges(
  storedCourses: CourseEdit[],
  { courses, deletedCourseIds }: CourseChanges,
): AmountChange[] {
  const unreplacedCourses = new Set(
    storedCourses.filter(({ id }) => deletedCourseIds.includes(id)),
  );
  const changes: AmountChange[] = [];
  for (const course of courses) {
    const oldCourse =
      storedCourses.find(({ id }) => id === course.id) ??
      [...unreplacedCourses].find(({ name }) => name === course.name);
    if (oldCourse) unreplacedCourses.delete(oldCourse);
    changes.push(...findCourseChanges(oldCourse, course));
  }
  for (const { name, monthlyFeeKRW } of unreplacedCourses) {
    changes.push({ label: name, oldKRW: monthlyFeeKRW, newKRW: null });
  }
  return changes.filter(({ oldKRW, newKRW }) => oldKRW !== newKRW);
}

/** Joins successive changes of one amount, and drops those that end where they began. */
export function mergeAmountChanges(
  earlierChanges: AmountChange[],
  laterChanges: AmountChange[],
): AmountChange[] {
  const unjoinedChanges = new Set(laterChanges);
  const joinedChanges = earlierChanges.map((earlier) => {
    const later = [...unjoinedChanges].find(
      ({ label, oldKRW }) => label === earlier.label && oldKRW === earlier.newKRW,
    );
    if (!later) return earlier;
    unjoinedChanges.delete(later);
    return { ...earlier, newKRW: later.newKRW };
  });
  return [...joinedChanges, ...unjoinedChanges]
    .filter(({ oldKRW, newKRW }) => oldKRW !== newKRW)
    .slice(0, MAX_MERGED_CHANGE_COUNT);
}

function formatAmount(amountKRW: number | null): LocalizedText {
  return amountKRW === null ? { ko: "없음", en: "none" } : formatLocalizedAmount(amountKRW);
}

/** One line for each of the first changes, such as "중등 수학: 300,000원 → 320,000원". */
export function describeAmountChanges(
  changes: AmountChange[],
  maxListedCount = MAX_LISTED_CHANGE_COUNT,
): LocalizedText {
  const lines = changes.slice(0, maxListedCount).map(({ label, oldKRW, newKRW }) => ({
    ko: `${label}: ${formatAmount(oldKRW).ko} → ${formatAmount(newKRW).ko}`,
    en: `${label}: ${formatAmount(oldKRW).en} → ${formatAmount(newKRW).en}`,
  }));
  const omittedCount = changes.length - lines.length;
  if (omittedCount > 0) lines.push({ ko: `외 ${omittedCount}건`, en: `and ${omittedCount} more` });
  return joinLocalizedLines(lines);
}
