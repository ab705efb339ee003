import type { AcademySearchQuery } from "../../api/academies";
import type { Schemas } from "../../api/types";
import { DEFAULT_SORT, useSearchSessionStore, useSearchStore } from "../../state/search";
import {
  createFilterQuery,
  NEARBY_RADIUS_M,
  type SearchCriteria,
} from "../../utils/directory/searchCriteria";

type SortedSearchQuery = AcademySearchQuery & { sort: Schemas["AcademySort"] };

/** The request that lists `criteria` in the selected order. Distance needs an origin. */
export function useSearchQuery(criteria: SearchCriteria): SortedSearchQuery {
  const sort = useSearchStore((state) => state.sort);
  const origin = useSearchSessionStore((state) => state.origin);
  const query = { ...createFilterQuery(criteria), sort };
  if (criteria.isNearby && origin) return { ...query, ...origin, radiusM: NEARBY_RADIUS_M };
  if (sort !== "distance") return query;
  return origin ? { ...query, ...origin } : { ...query, sort: DEFAULT_SORT };
}
