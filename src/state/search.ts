import { create } from "zustand";
import type { Schemas } from "../api/types";
import { findCommonRegion, type NullableRegion, type Region } from "../utils/directory/regions";
import { EMPTY_FILTERS, type SearchFilters } from "../utils/directory/searchCriteria";
import type { MapPoint } from "../utils/map/messages";
import { createPersistedStore } from "./createPersistedStore";
import { setSearchMapView } from "./searchMapView";

interface SearchState {
  region: Region;
  filters: SearchFilters;
  sort: Schemas["AcademySort"];
  /** Whether search text set `region`, rather than a picker. */
  isRegionFromText: boolean;
  /** Whether search text set `filters`, rather than a picker. */
  areFiltersFromText: boolean;
}

type SearchStateV2 = Pick<SearchState, "region" | "filters" | "sort">;

export const DEFAULT_SORT = "relevance";

/** About 10 m: the server needs no more to order academies. */
const ORIGIN_DECIMAL_PLACES = 4;

/** Version 1 stored "tuition" as its default order, which few users chose. */
function migrateSearch(state: SearchStateV2, storedVersion: number): SearchState {
  const sort = storedVersion === 1 && state.sort === "tuition" ? DEFAULT_SORT : state.sort;
  return { ...state, sort, isRegionFromText: false, areFiltersFromText: false };
}

/** Kept across restarts, so that the app opens on a search whose results are cached. */
export const useSearchStore = createPersistedStore<SearchState>(
  { name: "search", version: 3, migrate: migrateSearch },
  {
    region: {},
    filters: EMPTY_FILTERS,
    sort: DEFAULT_SORT,
    isRegionFromText: false,
    areFiltersFromText: false,
  },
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

/** A changed region or filter counts as chosen in a picker, unless `changes` says otherwise. */
export function updateSearch(changes: Partial<SearchState>): void {
  useSearchStore.setState({
    ...(changes.region && { isRegionFromText: false }),
    ...(changes.filters && { areFiltersFromText: false }),
    ...changes,
  });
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

/** Removes the filters that earlier text set. Filters chosen in a picker stay. */
export function startTextSearch(text: string): void {
  const { areFiltersFromText } = useSearchStore.getState();
  if (areFiltersFromText && text !== "") updateSearch({ filters: EMPTY_FILTERS });
  submitSearchText(text);
}

/** Widens a region that earlier text set until it contains `academy`. A picker's region stays. */
export function widenRegionFromText(academy: NullableRegion): void {
  const { region, isRegionFromText } = useSearchStore.getState();
  if (!isRegionFromText || useSearchSessionStore.getState().scope === "nearby") return;
  useSearchStore.setState({ region: findCommonRegion(region, academy) });
}

/** An emptied input applies at once, because it has no suggestions. */
export function setDraftText(draftText: string): void {
  if (draftText === "") submitSearchText("");
  else useSearchSessionStore.setState({ draftText });
}

/** Replaces every filter, so that the results are the academies that the suggestion counted. */
export function applyFilterSuggestion(suggestion: Schemas["FilterSuggestion"]): void {
  const { region, subjects, grade, searchText } = suggestion;
  if (region) {
    selectSearchRegion(region);
    updateSearch({ isRegionFromText: true });
  }
  updateSearch({ filters: { ...EMPTY_FILTERS, subjects, grade }, areFiltersFromText: true });
  submitSearchText(searchText);
}

export function dismissAccuracyNotice(): void {
  useSearchSessionStore.setState({ isNoticeDismissed: true });
}
