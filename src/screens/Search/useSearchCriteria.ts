import { useMemo } from "react";
import { useSearchSessionStore, useSearchStore } from "../../state/search";
import { NEARBY_REGION, type SearchCriteria } from "../../utils/directory/searchCriteria";

/** The Search tab's current criteria. Text that is still being typed does not change them. */
export function useSearchCriteria(): SearchCriteria {
  const isNearby = useSearchSessionStore((state) => state.scope === "nearby");
  const searchText = useSearchSessionStore((state) => state.searchText);
  const region = useSearchStore((state) => (isNearby ? NEARBY_REGION : state.region));
  const filters = useSearchStore((state) => state.filters);
  return useMemo(
    () => ({ region, isNearby, filters, searchText }),
    [region, isNearby, filters, searchText],
  );
}
