import { hashKey } from "@tanstack/react-query";
import type { ComparisonEntry } from "../../state/comparison";

export function hasEnteredValues(entry: ComparisonEntry): boolean {
  const { hours, coveredHours, quotedFeeKRW, addedExtras } = entry;
  return hours !== null || coveredHours !== null || quotedFeeKRW !== null || addedExtras.length > 0;
}

export function areEntriesEqual(first: ComparisonEntry, second: ComparisonEntry): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** True when `others` has an entry that holds everything that `entry` does. */
function isRedundant(entry: ComparisonEntry, others: ComparisonEntry[]): boolean {
  return others.some((other) =>
    hasEnteredValues(entry)
      ? areEntriesEqual(entry, other)
      : entry.academyId === other.academyId && entry.courseId === other.courseId,
  );
}

/** An academy stays in both lists only when its two entries disagree. */
export function removeRedundantEntries(
  allGuestEntries: ComparisonEntry[],
  allSavedEntries: ComparisonEntry[],
) {
  const guestEntries = allGuestEntries.filter((entry) => !isRedundant(entry, allSavedEntries));
  const savedEntries = allSavedEntries.filter((entry) => !isRedundant(entry, guestEntries));
  return { guestEntries, savedEntries };
}

/** Returns null when one comparison of `maxCount` columns cannot hold everything in both lists. */
export function mergeEntries(
  allGuestEntries: ComparisonEntry[],
  allSavedEntries: ComparisonEntry[],
  maxCount: number,
): ComparisonEntry[] | null {
  const { guestEntries, savedEntries } = removeRedundantEntries(allGuestEntries, allSavedEntries);
  const entries = [...guestEntries, ...savedEntries];
  const academyCount = new Set(entries.map((entry) => entry.academyId)).size;
  return academyCount === entries.length && academyCount <= maxCount ? entries : null;
}
