import { useState } from "react";

export type Selection = ReturnType<typeof useSelection>;

/** The checked records of a list. */
export function useSelection(initialIds: string[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const areAllSelected = (ids: string[]) =>
    ids.length > 0 && ids.every((id) => selectedIds.has(id));

  /** Deselects `ids` if all of them are selected, and selects them otherwise. */
  function toggleIds(ids: string[]): void {
    const shouldSelect = !areAllSelected(ids);
    const nextIds = new Set(selectedIds);
    for (const id of ids) {
      if (shouldSelect) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    selectedIds,
    areAllSelected,
    toggleIds,
    replaceIds: (ids: string[]) => setSelectedIds(new Set(ids)),
  };
}
