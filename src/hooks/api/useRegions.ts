import { useQuery } from "@tanstack/react-query";
import { listRegions } from "../../api/regions";
import { createDirectoryKey } from "../../cache/queryKeys";
import { containsRegion, getParentRegion, type Region } from "../../utils/directory/regions";

/** The regions one level below `parent`, with their academy counts. */
export function useRegions(parent: Omit<Region, "dong">, { isEnabled = true } = {}) {
  return useQuery({
    queryKey: createDirectoryKey("regions", parent),
    queryFn: ({ signal }) => listRegions(parent, { signal }),
    enabled: isEnabled,
    meta: { isCachedOffline: true },
  });
}

/** Returns null for the whole country, and while the bounds are unknown. */
export function useRegionBounds(region: Region) {
  const { data } = useRegions(getParentRegion(region), { isEnabled: region.sido !== undefined });
  return data?.items.find((area) => containsRegion(area, region))?.bounds ?? null;
}
