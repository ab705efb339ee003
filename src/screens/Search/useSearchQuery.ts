import type { AcademySearchQuery } from "../../api/academies";
import { useSearchStore } from "../../state/search";
import { createFilterQuery, type SearchCriteria } from "../../utils/searchCriteria";

/** The request that lists `criteria` in the selected order. */
export function useSearchQuery(criteria: SearchCriteria): AcademySearchQuery {
  const sort = useSearchStore((state) => state.sort);
  return { ...createFilterQuery(criteria), sort };
}
