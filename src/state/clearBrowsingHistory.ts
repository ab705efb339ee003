import { useComparisonSnapshotStore } from "./comparisonSnapshots";
import { clearRecentSearches } from "./recentSearches";
import { useSearchSessionStore, useSearchStore } from "./search";
import { setSearchMapView } from "./searchMapView";

/** Removes what would show the next person on this phone where and for what an account searched. */
export function clearBrowsingHistory(): void {
  useSearchStore.setState(useSearchStore.getInitialState());
  useSearchSessionStore.setState(useSearchSessionStore.getInitialState());
  clearRecentSearches();
  useComparisonSnapshotStore.setState({ snapshots: [] });
  setSearchMapView(null);
}
