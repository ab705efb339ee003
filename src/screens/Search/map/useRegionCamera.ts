import { useMemo } from "react";
import { COUNTRY_CAMERA, MAP_ZOOM } from "../../../utils/map/geography";
import type { MapCamera } from "../../../utils/map/messages";
import { useRegionBounds } from "../../../hooks/api/useRegions";
import type { Region } from "../../../utils/directory/regions";
import { useSearchSessionStore } from "../../../state/search";

/** The camera that shows all of `region` or a nearby search. Null while the bounds are unknown. */
export function useRegionCamera(region: Region): MapCamera | null {
  const bounds = useRegionBounds(region);
  const center = useSearchSessionStore((state) => (state.scope === "nearby" ? state.origin : null));
  const hasProvince = region.sido !== undefined;
  return useMemo(() => {
    if (center) return { center, zoom: MAP_ZOOM.neighborhood };
    return hasProvince ? bounds && { bounds } : COUNTRY_CAMERA;
  }, [center, hasProvince, bounds]);
}
