import { createPersistedStore } from "./createPersistedStore";

export const MAX_COMPARED_ACADEMIES = 4;

/** One column of the comparison: an academy, and what the user chose or entered for it. */
export interface ComparisonEntry {
  academyId: string;
  /** Null selects the representative course. */
  courseId: string | null;
  /** The assumed hours a month. Null uses the hours that the fee covers. */
  hours: number | null;
  /** The hours that a quoted fee, or a listed fee without hours, covers. */
  coveredHours: number | null;
  /** The monthly fee that the academy quoted to the user. It replaces the listed fee. */
  quotedFeeKRW: number | null;
  addedExtras: { label: string; amountKRW: number }[];
}

type Version1Entry = Omit<ComparisonEntry, "quotedFeeKRW">;

export function migrateComparisonEntry(entry: Version1Entry): ComparisonEntry {
  return { quotedFeeKRW: null, ...entry };
}

function migrateComparison(storedState: unknown) {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-type-assertion -- version 1 of this store wrote storedState.
  const { entries } = storedState as { entries: Version1Entry[] };
  return { entries: entries.map(migrateComparisonEntry) };
}

export const useComparisonStore = createPersistedStore<{ entries: ComparisonEntry[] }>(
  { name: "comparison", version: 2, migrate: migrateComparison },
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

export function findComparisonEntry(academyId: string): ComparisonEntry | undefined {
  return useComparisonStore.getState().entries.find((entry) => entry.academyId === academyId);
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
