import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import {
  listBuildingAcademies,
  searchAcademies,
  type AcademySearchQuery,
  type PriceSelection,
} from "../../api/academies";
import { createAcademyQuery } from "../../cache/academyQuery";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { createDirectoryKey } from "../../cache/queryKeys";

export function useAcademySearch(
  query: AcademySearchQuery,
  { isEnabled = true, keepsPreviousResult = false } = {},
) {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: createDirectoryKey("search", query),
    queryFn: ({ pageParam, signal }) =>
      searchAcademies({ ...query, cursor: pageParam }, { signal }),
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    // The key of a search by distance holds the phone's position, which must not be stored.
    meta: { isCachedOffline: query.lat === undefined },
  });
}

/**
 * The academy, priced for `priceSelection`. The request without a selection runs in parallel and
 * is the fallback, so that a viewed academy opens offline under any filters.
 */
export function useAcademy(academyId: string, priceSelection?: PriceSelection) {
  const selectionQuery = useQuery(createAcademyQuery(academyId, priceSelection));
  const fallbackQuery = useQuery(createAcademyQuery(academyId));
  // Unlike isError, errorUpdateCount keeps its value during a retry.
  const hasFailed = selectionQuery.data === undefined && selectionQuery.errorUpdateCount > 0;
  return fallbackQuery.data !== undefined && hasFailed ? fallbackQuery : selectionQuery;
}

export function useBuildingAcademies(academyId: string) {
  return useQuery({
    queryKey: createDirectoryKey("buildingAcademies", academyId),
    queryFn: ({ signal }) => listBuildingAcademies(academyId, { signal }),
    meta: { isCachedOffline: true },
  });
}
