import { keepPreviousData, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { getEnclosingRegion, listMarkers, type MarkerFilters } from "../../api/markers";
import type { Schemas } from "../../api/types";
import { createDirectoryKey } from "../../cache/queryKeys";
import type { Region } from "../../utils/directory/regions";

/** Keeps the previous markers on screen while those of new `bounds` load. */
export function useMarkers(filters: MarkerFilters, bounds: Schemas["Bounds"] | null) {
  return useQuery({
    queryKey: createDirectoryKey("markers", filters, bounds),
    queryFn: bounds
      ? ({ signal }) => listMarkers({ ...filters, ...bounds }, { signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that finds the smallest region around the academies in `bounds`. */
export function useFetchEnclosingRegion() {
  const queryClient = useQueryClient();
  return async (bounds: Schemas["Bounds"]): Promise<Region> => {
    const { sido, sigungu } = await queryClient.query({
      queryKey: createDirectoryKey("enclosingRegion", bounds),
      queryFn: () => getEnclosingRegion(bounds),
    });
    return { sido: sido ?? undefined, sigungu: sigungu ?? undefined };
  };
}
