import type { Schemas } from "../api/types";
import { useComparisonStore } from "./comparison";
import { createPersistedStore } from "./createPersistedStore";

/** What the user saw when choosing a course. It fills the column offline and reveals later changes. */
export interface ComparisonSnapshot {
  academyId: string;
  academyName: string;
  course: Schemas["Course"] | null;
  savedAtMs: number;
}

export const useComparisonSnapshotStore = createPersistedStore<{ snapshots: ComparisonSnapshot[] }>(
  { name: "comparisonSnapshots", version: 1 },
  { snapshots: [] },
);

/** Also drops the snapshots of academies that have left the comparison. */
export function saveComparisonSnapshot(snapshot: Omit<ComparisonSnapshot, "savedAtMs">): void {
  const comparedIds = useComparisonStore.getState().entries.map((entry) => entry.academyId);
  useComparisonSnapshotStore.setState(({ snapshots }) => ({
    snapshots: [
      ...snapshots.filter(
        ({ academyId }) => academyId !== snapshot.academyId && comparedIds.includes(academyId),
      ),
      { ...snapshot, savedAtMs: Date.now() },
    ],
  }));
}
