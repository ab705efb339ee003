import { useState } from "react";
import type { Schemas } from "../../../api/types";
import { useDeviceServices } from "../../../services/DeviceServices";
import type { SearchCriteria } from "../../../utils/directory/searchCriteria";
import { getMarkerId } from "./createMapMarker";

/** One academy opens a card, and anything else a sheet. Changing `criteria` ends the selection. */
export function useMarkerSelection(results: Schemas["Marker"][], criteria: SearchCriteria) {
  const { haptics } = useDeviceServices();
  // Kept after the selection ends, so that the sheet has content while it closes.
  const [markers, setMarkers] = useState<Schemas["Marker"][]>([]);
  const [criteriaAtSelection, setCriteriaAtSelection] = useState<SearchCriteria | null>(null);

  const isActive = criteriaAtSelection === criteria;
  const onlyMarker = isActive && markers.length === 1 ? markers[0] : undefined;
  const academyId = onlyMarker?.kind === "academy" ? onlyMarker.academyId : null;

  function selectMarkers(markerIds: string[]) {
    const pressedMarkers = results.filter((marker) => markerIds.includes(getMarkerId(marker)));
    if (pressedMarkers.length === 0) return;
    haptics.play("selection");
    setMarkers(pressedMarkers);
    setCriteriaAtSelection(criteria);
  }

  function clearSelection() {
    setCriteriaAtSelection(null);
  }

  function isSelected(marker: Schemas["Marker"]): boolean {
    return onlyMarker !== undefined && getMarkerId(marker) === getMarkerId(onlyMarker);
  }

  const sheetProps = { markers, isOpen: isActive && academyId === null, onClose: clearSelection };
  return { academyId, sheetProps, isSelected, selectMarkers, clearSelection };
}
