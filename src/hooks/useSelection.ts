import { useCallback, useState } from "react";

export type Selection = ReturnType<typeof useSelection>;

/** The checked records of a list. `toggleIds` keeps its identity, so memoized rows can take it. */
export function useSelection(initialIds: string[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  /** Deselects `ids` if all of them are selected, and selects them otherwise. */
  const toggleIds = useCallback((ids: string[]) => {
    setSelectedIds((previousIds) => {
      const shouldSelect = ids.some((id) => !previousIds.has(id));
      const nextIds = new Set(previousIds);
      for (const id of ids) {
        if (shouldSelect) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    areAllSelected: (ids: string[]) => ids.length > 0 && ids.every((id) => selectedIds.has(id)),
    toggleIds,
    replaceIds: (ids: string[]) => setSelectedIds(new Set(ids)),
  };
}
