import { useMemo } from "react";
import { COUNTRY_CAMERA } from "../../../utils/map/geography";
import type { MapCamera } from "../../../utils/map/messages";
import { useRegionBounds } from "../../../hooks/api/useRegions";
import type { Region } from "../../../utils/directory/regions";

/** The camera that shows all of `region`, or null while its bounds are unknown. */
export function useRegionCamera(region: Region): MapCamera | null {
  const bounds = useRegionBounds(region);
  const camera = useMemo(() => (bounds ? { bounds } : null), [bounds]);
  return region.sido ? camera : COUNTRY_CAMERA;
}
