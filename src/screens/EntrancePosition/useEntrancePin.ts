import { useRef, useState } from "react";
import { MAP_ZOOM } from "../../utils/map/geography";
import type { MapViewHandle } from "../../components/map/MapView";
import type { MapPoint } from "../../utils/map/messages";
import { useCurrentPosition } from "../../hooks/device/useCurrentPosition";

/** An error in the entrance position affects every later scan, so this is stricter than for a scan. */
const MAX_ACCURACY_M = 50;

/** The position that the director has chosen and not saved yet. */
export function useEntrancePin() {
  const mapRef = useRef<MapViewHandle>(null);
  const [chosenPoint, setChosenPoint] = useState<MapPoint | null>(null);
  const { requestPosition, fault, setFault } = useCurrentPosition();

  function choosePoint({ lat, lng }: MapPoint) {
    setFault(null);
    setChosenPoint({ lat, lng });
  }

  async function chooseDevicePosition() {
    const position = await requestPosition();
    if (!position) return;
    const { lat, lng, accuracyM } = position;
    mapRef.current?.moveCamera({ center: { lat, lng }, zoom: MAP_ZOOM.neighborhood });
    if ((accuracyM ?? 0) > MAX_ACCURACY_M) setFault("poorAccuracy");
    else choosePoint(position);
  }

  return { mapRef, chosenPoint, fault, choosePoint, chooseDevicePosition };
}
