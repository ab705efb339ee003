import { create } from "zustand";
import type { Schemas } from "../api/types";
import type { Region } from "../utils/directory/regions";
import { EMPTY_FILTERS, type SearchFilters } from "../utils/directory/searchCriteria";
import { createPersistedStore } from "./createPersistedStore";

export interface SearchState {
  region: Region;
  filters: SearchFilters;
  sort: Schemas["AcademySort"];
}

/** Three in four listings have no price, and this order puts them last. */
export const DEFAULT_SORT = "tuition";

/** Kept across restarts, so that the app opens on a search whose results are cached. */
export const useSearchStore = createPersistedStore<SearchState>(
  { name: "search", version: 1 },
  { region: {}, filters: EMPTY_FILTERS, sort: DEFAULT_SORT },
);

/** Starts again with each launch. */
export const useSearchSessionStore = create(() => ({ nameQuery: "", isNoticeDismissed: false }));

export function updateSearch(changes: Partial<SearchState>): void {
  useSearchStore.setState(changes);
}

export function setNameQuery(nameQuery: string): void {
  useSearchSessionStore.setState({ nameQuery });
}

export function dismissAccuracyNotice(): void {
  useSearchSessionStore.setState({ isNoticeDismissed: true });
}
