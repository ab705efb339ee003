import { useEffect, useRef, useState } from "react";
import { COUNTRY_CAMERA } from "../../../utils/map/geography";
import type { MapViewHandle } from "../../../components/map/MapView";
import type { MapBounds, MapCamera, MapPoint, MapViewport } from "../../../utils/map/messages";
import { useFetchEnclosingRegion } from "../../../hooks/api/useMarkers";
import { selectNearbyScope, selectSearchRegion, setSearchOrigin } from "../../../state/search";
import { findSearchMapView, setSearchMapView } from "../../../state/searchMapView";
import type { Region } from "../../../utils/directory/regions";
import { useRegionCamera } from "./useRegionCamera";

interface AreaSearch {
  bounds: MapBounds;
  /** The selected region: the earlier one until the enclosing region has loaded. */
  region: Region;
}

/** Links the camera and the region: picking a region moves the map, and an area search sets the region. */
export function useSearchArea(region: Region, bottomInset: number) {
  const [restoredView] = useState(() => findSearchMapView(region));
  const mapRef = useRef<MapViewHandle>(null);
  const fetchEnclosingRegion = useFetchEnclosingRegion();
  const regionCamera = useRegionCamera(region);
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [regionAtLastDrag, setRegionAtLastDrag] = useState(
    restoredView?.hasMovedSinceSearch ? region : null,
  );
  const [areaSearch, setAreaSearch] = useState<AreaSearch | null>(null);
  // The camera does not move to this region: an area search set it, or its view was restored.
  const framedRegionRef = useRef(restoredView?.region);

  useEffect(() => {
    if (regionCamera && region !== framedRegionRef.current)
      mapRef.current?.moveCamera(regionCamera);
  }, [region, regionCamera]);

  const hasMovedSinceSearch = regionAtLastDrag === region;
  useEffect(() => {
    const isRegionFramed = regionCamera !== null || region === framedRegionRef.current;
    if (camera && isRegionFramed) setSearchMapView({ region, camera, hasMovedSinceSearch });
  }, [region, regionCamera, camera, hasMovedSinceSearch]);

  async function searchArea(areaBounds: MapBounds) {
    setAreaSearch({ bounds: areaBounds, region });
    try {
      const enclosingRegion = await fetchEnclosingRegion(areaBounds);
      framedRegionRef.current = enclosingRegion;
      setAreaSearch({ bounds: areaBounds, region: enclosingRegion });
      selectSearchRegion(enclosingRegion);
    } catch (error) {
      setAreaSearch(null);
      throw error;
    }
  }

  function searchNearby(position: MapPoint) {
    framedRegionRef.current = undefined;
    setRegionAtLastDrag(null);
    setSearchOrigin(position);
    selectNearbyScope();
  }

  function handleViewportChange(viewport: MapViewport) {
    setBounds(viewport.bounds);
    setCamera({ center: viewport.center, zoom: viewport.zoom, bottomInset });
  }

  const isSearchedView = areaSearch?.bounds === bounds && areaSearch.region === region;
  return {
    bounds,
    // The enclosing region excludes no academy in the searched view, so its markers need not wait.
    markerRegion: isSearchedView ? {} : region,
    hasMovedSinceSearch,
    searchArea,
    searchNearby,
    mapProps: {
      ref: mapRef,
      initialCamera: restoredView?.camera ?? regionCamera ?? COUNTRY_CAMERA,
      onViewportChange: handleViewportChange,
      onDrag: () => setRegionAtLastDrag(region),
    },
  };
}
