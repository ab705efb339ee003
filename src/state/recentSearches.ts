import { hashKey } from "@tanstack/react-query";
import type { Schemas } from "../api/types";
import { createFilterQuery, type SearchCriteria } from "../utils/directory/searchCriteria";
import { createPersistedStore } from "./createPersistedStore";

const MAX_RECENT_SEARCHES = 8;

interface SavedResult {
  academies: Schemas["AcademyCard"][];
  savedAtMs: number;
}

export interface RecentSearch extends SearchCriteria {
  sort: Schemas["AcademySort"];
  /** Set for a search from the phone's position, which the offline cache does not hold. */
  savedResult?: SavedResult;
}

type RecentSearchV1 = Pick<RecentSearch, "region" | "filters" | "sort"> & { nameQuery: string };

function migrateRecentSearches({ searches }: { searches: RecentSearchV1[] }) {
  return {
    searches: searches.map(({ nameQuery, ...search }) => ({
      ...search,
      searchText: nameQuery,
      isNearby: false,
    })),
  };
}

/** The searches that returned results, newest first. Each opens offline. */
export const useRecentSearchStore = createPersistedStore<{ searches: RecentSearch[] }>(
  { name: "recentSearches", version: 2, migrate: migrateRecentSearches },
  { searches: [] },
);

export function hashCriteria(criteria: SearchCriteria): string {
  return hashKey([createFilterQuery(criteria), criteria.isNearby]);
}

/** Omits the distances, because three of them would give the phone's position. */
export function createSavedResult(cards: Schemas["AcademyCard"][], savedAtMs: number): SavedResult {
  return { academies: cards.map((card) => ({ ...card, distanceM: null })), savedAtMs };
}

export function recordSearch(search: RecentSearch): void {
  useRecentSearchStore.setState(({ searches }) => {
    const otherSearches = searches.filter((other) => hashCriteria(other) !== hashCriteria(search));
    return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ searches: [] });
}

export function useSavedResult(criteria: SearchCriteria): SavedResult | undefined {
  const hash = hashCriteria(criteria);
  return useRecentSearchStore(
    ({ searches }) => searches.find((search) => hashCriteria(search) === hash)?.savedResult,
  );
}
