import { useIsFocused } from "@react-navigation/native";
import { useQueries } from "@tanstack/react-query";
import { hasErrorCode, isTransientError } from "../../api/errors";
import type { ComparisonEntry } from "../../state/comparison";
import { useComparisonSnapshotStore } from "../../state/comparisonSnapshots";
import { resolveColumn } from "../../utils/comparison/columns";
import { createAcademyQuery } from "../../cache/academyQuery";

/** The columns of `entries`: at once from the snapshots, then from the current listings. */
export function useComparisonColumns(entries: ComparisonEntry[]) {
  const snapshots = useComparisonSnapshotStore((state) => state.snapshots);
  // A tab stays mounted, so subscribing on focus is what refreshes stale listings on each visit.
  const queries = useQueries({
    queries: entries.map(({ academyId }) => createAcademyQuery(academyId)),
    subscribed: useIsFocused(),
  });

  const columns = entries.map((entry, index) => {
    const query = queries[index];
    return resolveColumn({
      entry,
      snapshot: snapshots.find(({ academyId }) => academyId === entry.academyId),
      listing: query?.data && { academy: query.data, fetchedAtMs: query.dataUpdatedAt },
      isDeleted: hasErrorCode(query?.error, "notFound"),
    });
  });

  return {
    columns: columns.filter((column) => column !== null),
    /** The queries of entries that came from another phone and have not loaded on this one. */
    unresolvedQueries: queries.filter((_, index) => columns[index] === null),
    hasRefreshFailed: queries.some((query) => isTransientError(query.error)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
