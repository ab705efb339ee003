import { create } from "zustand";
import type { AcademySearchQuery } from "../../api/academies";
import type { Schemas } from "../../api/types";
import type { MapPoint } from "../../utils/map/messages";
import { useCurrentPosition } from "../../hooks/device/useCurrentPosition";
import { DEFAULT_SORT, updateSearch, useSearchStore } from "../../state/search";

type SortQuery = { sort: Schemas["AcademySort"] } & Pick<AcademySearchQuery, "lat" | "lng">;

/** About 10 m: the server needs no more to order academies. */
const ORIGIN_DECIMAL_PLACES = 4;

// Not persisted, because the phone may be somewhere else at the next launch.
const useOriginStore = create<{ origin: MapPoint | null }>(() => ({ origin: null }));

/** The query parameters of the selected order. Distance needs an origin. */
export function useSortQuery(): SortQuery {
  const sort = useSearchStore((state) => state.sort);
  const origin = useOriginStore((state) => state.origin);
  if (sort !== "distance") return { sort };
  return origin ? { sort, ...origin } : { sort: DEFAULT_SORT };
}

/** Selecting distance reads the position first, and leaves the order unchanged on a `fault`. */
export function useSortSelection() {
  const { requestPosition, isLocating, fault } = useCurrentPosition();

  async function selectSort(sort: Schemas["AcademySort"]) {
    if (sort === "distance") {
      const position = await requestPosition();
      if (!position) return;
      const lat = Number(position.lat.toFixed(ORIGIN_DECIMAL_PLACES));
      const lng = Number(position.lng.toFixed(ORIGIN_DECIMAL_PLACES));
      useOriginStore.setState({ origin: { lat, lng } });
    }
    updateSearch({ sort });
  }

  return { selectSort, isLocating, fault };
}
