import { useAcademySearch } from "../../hooks/api/useAcademies";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import type { SearchFilters } from "../../utils/directory/searchCriteria";
import { useSearchCriteria } from "./useSearchCriteria";
import { useSearchQuery } from "./useSearchQuery";
import { areFiltersValid } from "./validateFilters";

/**
 * The first page that `draftFilters` would return. It shares its cache entry with the result list,
 * so applying the filters needs no further request.
 */
export function useFilterPreview(
  draftFilters: SearchFilters,
  { isEnabled }: { isEnabled: boolean },
) {
  const filters = useDebouncedValue(draftFilters);
  const criteria = useSearchCriteria();
  const searchQuery = useSearchQuery({ ...criteria, filters });
  const isOriginMissing = criteria.isNearby && searchQuery.lat === undefined;
  const { data } = useAcademySearch(searchQuery, {
    isEnabled: isEnabled && areFiltersValid(filters),
    keepsPreviousResult: true,
  });
  return areFiltersValid(draftFilters) && !isOriginMissing ? data?.pages[0] : undefined;
}
