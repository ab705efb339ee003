import type { AcademySearchQuery } from "../../api/academies";
import { createFilterQuery, type SearchCriteria } from "../../utils/directory/searchCriteria";
import { useSortQuery } from "./useSearchSort";

/** The request that lists `criteria` in the selected order. */
export function useSearchQuery(criteria: SearchCriteria): AcademySearchQuery {
  const sortQuery = useSortQuery();
  return { ...createFilterQuery(criteria), ...sortQuery };
}
