import { create } from "zustand";
import type { ComparisonEntry } from "./comparison";

interface ComparisonConflictState {
  userId: string | null;
  /** The comparison of `userId`, while it does not fit together with the one made as a guest. */
  savedEntries: ComparisonEntry[] | null;
  /** The user closed the sheet without choosing. Both comparisons stay as they are. */
  isPostponed: boolean;
}

export const useComparisonConflictStore = create<ComparisonConflictState>(() => ({
  userId: null,
  savedEntries: null,
  isPostponed: false,
}));

export function setComparisonConflictPostponed(isPostponed: boolean): void {
  useComparisonConflictStore.setState({ isPostponed });
}

export function clearComparisonConflict(): void {
  useComparisonConflictStore.setState(useComparisonConflictStore.getInitialState());
}
