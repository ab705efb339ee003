import { useEffect, useRef } from "react";
import type { Selection } from "../../hooks/useSelection";
import type { RosterFilter } from "../../utils/roster/filters";

/** Deselects a student who drops out of the open filter, as after a payment in the overdue list. */
export function useDeselectRemovedEntries(
  filter: RosterFilter | undefined,
  { selectedIds, toggleIds }: Selection,
) {
  const previousFilterRef = useRef(filter);

  useEffect(() => {
    const previousFilter = previousFilterRef.current;
    previousFilterRef.current = filter;
    if (!filter || filter === previousFilter || filter.id !== previousFilter?.id) return;

    const listedIds = new Set(filter.entries.map(({ id }) => id));
    const removedIds = previousFilter.entries
      .map(({ id }) => id)
      .filter((id) => selectedIds.has(id) && !listedIds.has(id));
    if (removedIds.length > 0) toggleIds(removedIds);
  }, [filter, selectedIds, toggleIds]);
}
