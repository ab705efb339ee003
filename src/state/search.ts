import { create } from "zustand";
import type { Schemas } from "../api/types";
import type { Region } from "../utils/directory/regions";
import { EMPTY_FILTERS, type SearchFilters } from "../utils/directory/searchCriteria";
import type { MapPoint } from "../utils/map/messages";
import { createPersistedStore } from "./createPersistedStore";
import { setSearchMapView } from "./searchMapView";

interface SearchState {
  region: Region;
  filters: SearchFilters;
  sort: Schemas["AcademySort"];
}

export const DEFAULT_SORT = "relevance";

/** About 10 m: the server needs no more to order academies. */
const ORIGIN_DECIMAL_PLACES = 4;

/** Version 1 stored "tuition" as its default order, which few users chose. */
function migrateSearch(state: SearchState): SearchState {
  return state.sort === "tuition" ? { ...state, sort: DEFAULT_SORT } : state;
}

/** Kept across restarts, so that the app opens on a search whose results are cached. */
export const useSearchStore = createPersistedStore<SearchState>(
  { name: "search", version: 2, migrate: migrateSearch },
  { region: {}, filters: EMPTY_FILTERS, sort: DEFAULT_SORT },
);

interface SearchSession {
  /** Null until the user chooses. "nearby" searches around `origin` and ignores the stored region. */
  scope: "region" | "nearby" | null;
  /** The phone's position, which is never stored. */
  origin: MapPoint | null;
  /** The submitted text. */
  searchText: string;
  /** The text being typed, or null when the input shows `searchText`. */
  draftText: string | null;
  isNoticeDismissed: boolean;
}

/** Starts again with each launch. */
export const useSearchSessionStore = create<SearchSession>(() => ({
  scope: null,
  origin: null,
  searchText: "",
  draftText: null,
  isNoticeDismissed: false,
}));

export function updateSearch(changes: Partial<SearchState>): void {
  useSearchStore.setState(changes);
}

export function selectSearchRegion(region: Region): void {
  updateSearch({ region });
  useSearchSessionStore.setState({ scope: "region" });
}

export function selectNearbyScope(): void {
  setSearchMapView(null);
  updateSearch({ sort: DEFAULT_SORT });
  useSearchSessionStore.setState({ scope: "nearby" });
}

export function setSearchOrigin(position: MapPoint | null): void {
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(ORIGIN_DECIMAL_PLACES));
  const origin = position && { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) };
  useSearchSessionStore.setState({ origin });
}

export function submitSearchText(text: string): void {
  useSearchSessionStore.setState({ searchText: text.trim(), draftText: null });
}

/** An emptied input applies at once, because it has no suggestions. */
export function setDraftText(draftText: string): void {
  if (draftText === "") submitSearchText("");
  else useSearchSessionStore.setState({ draftText });
}

/** Replaces every filter, so that the results are the academies that the suggestion counted. */
export function applyFilterSuggestion(suggestion: Schemas["FilterSuggestion"]): void {
  const { region, subjects, grade, searchText } = suggestion;
  if (region) selectSearchRegion(region);
  updateSearch({ filters: { ...EMPTY_FILTERS, subjects, grade } });
  submitSearchText(searchText);
}

export function dismissAccuracyNotice(): void {
  useSearchSessionStore.setState({ isNoticeDismissed: true });
}
