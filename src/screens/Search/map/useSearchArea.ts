import { useEffect, useRef, useState } from "react";
import { COUNTRY_CAMERA } from "../../../utils/map/geography";
import type { MapViewHandle } from "../../../components/map/MapView";
import type { MapBounds, MapCamera, MapViewport } from "../../../utils/map/messages";
import { useFetchEnclosingRegion } from "../../../hooks/api/useMarkers";
import { updateSearch } from "../../../state/search";
import { reportError } from "../../../state/toast";
import type { Region } from "../../../utils/directory/regions";
import { useRegionCamera } from "./useRegionCamera";

interface AreaSearch {
  bounds: MapBounds;
  /** The selected region: the earlier one until the enclosing region has loaded. */
  region: Region;
}

/** Links the camera and the region: picking a region moves the map, and an area search sets the region. */
export function useSearchArea(region: Region) {
  const mapRef = useRef<MapViewHandle>(null);
  const fetchEnclosingRegion = useFetchEnclosingRegion();
  const regionCamera = useRegionCamera(region);
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const [regionAtLastDrag, setRegionAtLastDrag] = useState<Region | null>(null);
  const [areaSearch, setAreaSearch] = useState<AreaSearch | null>(null);
  const areaSearchRegionRef = useRef<Region | null>(null);
  const searchesNextViewportRef = useRef(false);

  useEffect(() => {
    if (regionCamera && region !== areaSearchRegionRef.current)
      mapRef.current?.moveCamera(regionCamera);
  }, [region, regionCamera]);

  async function searchArea(areaBounds: MapBounds) {
    setAreaSearch({ bounds: areaBounds, region });
    try {
      const enclosingRegion = await fetchEnclosingRegion(areaBounds);
      areaSearchRegionRef.current = enclosingRegion;
      setAreaSearch({ bounds: areaBounds, region: enclosingRegion });
      updateSearch({ region: enclosingRegion });
    } catch (error) {
      setAreaSearch(null);
      throw error;
    }
  }

  function moveAndSearch(camera: MapCamera) {
    searchesNextViewportRef.current = true;
    mapRef.current?.moveCamera(camera);
  }

  function handleViewportChange(viewport: MapViewport) {
    setBounds(viewport.bounds);
    if (searchesNextViewportRef.current) searchArea(viewport.bounds).catch(reportError);
    searchesNextViewportRef.current = false;
  }

  const isSearchedView = areaSearch?.bounds === bounds && areaSearch.region === region;
  return {
    bounds,
    // The enclosing region excludes no academy in the searched view, so its markers need not wait.
    markerRegion: isSearchedView ? {} : region,
    hasMovedSinceSearch: regionAtLastDrag === region,
    searchArea,
    moveAndSearch,
    mapProps: {
      ref: mapRef,
      initialCamera: regionCamera ?? COUNTRY_CAMERA,
      onViewportChange: handleViewportChange,
      onDrag: () => setRegionAtLastDrag(region),
    },
  };
}
