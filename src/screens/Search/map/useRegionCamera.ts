import { useMemo } from "react";
import { COUNTRY_CAMERA } from "../../../components/map/geography";
import type { MapCamera } from "../../../components/map/messages";
import { useRegions } from "../../../hooks/api/useRegions";
import { containsRegion, type Region } from "../../../utils/directory/regions";

function getParentRegion({ sido, sigungu, dong }: Region): Region {
  if (dong) return { sido, sigungu };
  return sigungu ? { sido } : {};
}

/** The camera that shows all of `region`, or null while its bounds are unknown. */
export function useRegionCamera(region: Region): MapCamera | null {
  const { data } = useRegions(getParentRegion(region));
  const bounds = data?.items.find((area) => containsRegion(area, region))?.bounds;
  const camera = useMemo(() => (bounds ? { bounds } : null), [bounds]);
  return region.sido ? camera : COUNTRY_CAMERA;
}
