import { useState } from "react";
import { useTranslation } from "react-i18next";
import { containsPoint, MAP_BOUNDS } from "../../../utils/map/geography";
import type { MapCircle, MapMarker, MapPoint } from "../../../utils/map/messages";
import { useCurrentPosition } from "../../../hooks/device/useCurrentPosition";
import type { Position } from "../../../services/location";
import { showErrorToast } from "../../../state/toast";

/** The phone's position as a marker with its accuracy circle, once `locateDevice` has found it. */
export function useDeviceMarker(onLocated: (point: MapPoint) => void) {
  const { t } = useTranslation();
  const { requestPosition, fault, setFault } = useCurrentPosition({ allowsApproximate: true });
  const [position, setPosition] = useState<Position | null>(null);

  async function locateDevice() {
    const currentPosition = await requestPosition();
    if (!currentPosition) return;
    if (!containsPoint(MAP_BOUNDS, currentPosition)) {
      showErrorToast(t("map.search.outsideKorea"));
      return;
    }
    setPosition(currentPosition);
    onLocated(currentPosition);
  }

  const markers: MapMarker[] = [];
  const circles: MapCircle[] = [];
  if (position) {
    const { lat, lng, accuracyM } = position;
    markers.push({ id: "device", kind: "device", lat, lng, label: t("map.myLocation") });
    if (accuracyM !== null) circles.push({ lat, lng, radiusM: accuracyM });
  }
  return { markers, circles, locateDevice, fault, clearFault: () => setFault(null) };
}
