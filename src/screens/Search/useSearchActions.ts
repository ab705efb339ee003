import { useRef } from "react";
import type { Schemas } from "../../api/types";
import { useCurrentPosition } from "../../hooks/device/useCurrentPosition";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import type { RecentSearch } from "../../state/recentSearches";
import {
  selectNearbyScope,
  selectSearchRegion,
  setSearchOrigin,
  submitSearchText,
  updateSearch,
} from "../../state/search";

function applyRecentSearch({ isNearby, region, filters, sort, searchText }: RecentSearch): void {
  if (isNearby) selectNearbyScope();
  else selectSearchRegion(region);
  // The next text replaces a recent search's filters, as it does those of earlier text.
  updateSearch({ filters, sort, areFiltersFromText: true });
  submitSearchText(searchText);
}

/** The changes that may need the phone's position. A `fault` leaves the search unchanged. */
export function useSearchActions() {
  const isOnline = useIsOnline();
  const { requestPosition, isLocating, fault, setFault } = useCurrentPosition();
  const lastChangeRef = useRef(selectNearbyScope);

  async function locateAndApply(applyChange: () => void) {
    lastChangeRef.current = applyChange;
    const position = await requestPosition();
    if (!position) return;
    setSearchOrigin(position);
    applyChange();
  }

  async function selectSort(sort: Schemas["AcademySort"]) {
    if (sort === "distance") await locateAndApply(() => updateSearch({ sort }));
    else updateSearch({ sort });
  }

  async function restoreSearch(search: RecentSearch) {
    if (search.savedResult && isOnline) await locateAndApply(() => applyRecentSearch(search));
    else applyRecentSearch(search);
  }

  return {
    searchNearby: () => locateAndApply(selectNearbyScope),
    retryLastChange: () => locateAndApply(lastChangeRef.current),
    selectSort,
    restoreSearch,
    isLocating,
    fault,
    setFault,
  };
}

export type SearchActions = ReturnType<typeof useSearchActions>;
