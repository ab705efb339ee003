import { create } from "zustand";
import type { Region } from "../utils/directory/regions";
import type { MapCamera } from "../utils/map/messages";

interface SearchMapView {
  region: Region;
  camera: MapCamera;
  hasMovedSinceSearch: boolean;
}

/** The search map's last view, which outlives the map while the list is shown. */
const useSearchMapViewStore = create<{ view: SearchMapView | null }>(() => ({ view: null }));

/** Returns null once another region has been picked. */
export function findSearchMapView(region: Region): SearchMapView | null {
  const { view } = useSearchMapViewStore.getState();
  return view?.region === region ? view : null;
}

export function setSearchMapView(view: SearchMapView | null): void {
  useSearchMapViewStore.setState({ view });
}
