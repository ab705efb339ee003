import { createPersistedStore } from "./createPersistedStore";

export const MAX_COMPARED_ACADEMIES = 4;

/** One column of the comparison: an academy, and what the user chose or entered for it. */
export interface ComparisonEntry {
  academyId: string;
  /** Null selects the representative course. */
  courseId: string | null;
  /** The assumed hours a month. Null uses the hours that the fee covers. */
  hours: number | null;
  /** The hours that the fee covers, for a course that lists none. */
  coveredHours: number | null;
  addedExtras: { label: string; amountKRW: number }[];
}

export const useComparisonStore = createPersistedStore<{ entries: ComparisonEntry[] }>(
  { name: "comparison", version: 1 },
  { entries: [] },
);

export function useComparisonCount(): number {
  return useComparisonStore((state) => state.entries.length);
}

export function useIsCompared(academyId: string): boolean {
  return useComparisonStore((state) =>
    state.entries.some((entry) => entry.academyId === academyId),
  );
}

export function replaceComparisonEntries(entries: ComparisonEntry[]): void {
  useComparisonStore.setState({ entries });
}

/** Inserts `entry` at `index`, unless its academy is present. Returns false when there is no room. */
export function insertComparisonEntry(entry: ComparisonEntry, index = Infinity): boolean {
  const { entries } = useComparisonStore.getState();
  if (entries.some(({ academyId }) => academyId === entry.academyId)) return true;
  if (entries.length >= MAX_COMPARED_ACADEMIES) return false;

  replaceComparisonEntries([...entries.slice(0, index), entry, ...entries.slice(index)]);
  return true;
}

export function updateComparisonEntry(
  academyId: string,
  changes: Partial<Omit<ComparisonEntry, "academyId">>,
): void {
  const { entries } = useComparisonStore.getState();
  replaceComparisonEntries(
    entries.map((entry) => (entry.academyId === academyId ? { ...entry, ...changes } : entry)),
  );
}

export function removeComparisonEntry(academyId: string): void {
  const { entries } = useComparisonStore.getState();
  replaceComparisonEntries(entries.filter((entry) => entry.academyId !== academyId));
}
