import { hashKey } from "@tanstack/react-query";
import { disassemble } from "es-hangul";
import { createFilterQuery, type SearchCriteria } from "../utils/directory/searchCriteria";
import { createPersistedStore } from "./createPersistedStore";
import type { SearchState } from "./search";

const MAX_RECENT_SEARCHES = 8;

export type RecentSearch = SearchCriteria & Pick<SearchState, "sort">;

/** The searches that returned results, newest first. Their results are in the offline cache. */
export const useRecentSearchStore = createPersistedStore<{ searches: RecentSearch[] }>(
  { name: "recentSearches", version: 1 },
  { searches: [] },
);

/** Whether `search` repeats `earlierSearch`, or only continues typing its name. */
function supersedesSearch(search: RecentSearch, earlierSearch: RecentSearch): boolean {
  const hashFilters = (criteria: SearchCriteria) =>
    hashKey([createFilterQuery({ ...criteria, nameQuery: "" })]);
  if (hashFilters(search) !== hashFilters(earlierSearch)) return false;
  if (earlierSearch.nameQuery === "") return search.nameQuery === "";
  return disassemble(search.nameQuery).startsWith(disassemble(earlierSearch.nameQuery));
}

export function recordSearch(search: RecentSearch): void {
  useRecentSearchStore.setState(({ searches }) => {
    const otherSearches = searches.filter(
      (earlierSearch) => !supersedesSearch(search, earlierSearch),
    );
    return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES) };
  });
}
