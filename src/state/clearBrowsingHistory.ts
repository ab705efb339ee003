import { useComparisonSnapshotStore } from "./comparisonSnapshots";
import { useRecentSearchStore } from "./recentSearches";
import { setNameQuery, useSearchStore } from "./search";
import { setSearchMapView } from "./searchMapView";

/** Removes what would show the next person on this phone where and for what an account searched. */
export function clearBrowsingHistory(): void {
  useSearchStore.setState(useSearchStore.getInitialState());
  setNameQuery("");
  useRecentSearchStore.setState({ searches: [] });
  useComparisonSnapshotStore.setState({ snapshots: [] });
  setSearchMapView(null);
}
