import { useMemo } from "react";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useSearchSessionStore, useSearchStore } from "../../state/search";
import type { SearchCriteria } from "../../utils/directory/searchCriteria";

/** The Search tab's current criteria. The name follows the input once typing pauses. */
export function useSearchCriteria(): SearchCriteria {
  const region = useSearchStore((state) => state.region);
  const filters = useSearchStore((state) => state.filters);
  const nameQuery = useDebouncedValue(useSearchSessionStore((state) => state.nameQuery.trim()));
  return useMemo(() => ({ region, filters, nameQuery }), [region, filters, nameQuery]);
}
