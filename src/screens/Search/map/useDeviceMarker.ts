import { useState } from "react";
import { useTranslation } from "react-i18next";
import { containsPoint, MAP_BOUNDS } from "../../../utils/map/geography";
import type { MapCircle, MapMarker, MapPoint } from "../../../utils/map/messages";
import { useCurrentPosition } from "../../../hooks/device/useCurrentPosition";
import { useSearchSessionStore } from "../../../state/search";
import { showErrorToast } from "../../../state/toast";

/** The search's origin as a marker, with an accuracy circle once `locateDevice` has measured one. */
export function useDeviceMarker(onLocated: (point: MapPoint) => void) {
  const { t } = useTranslation();
  const { requestPosition, fault, setFault } = useCurrentPosition({ allowsApproximate: true });
  const origin = useSearchSessionStore((state) => state.origin);
  const [accuracyM, setAccuracyM] = useState<number | null>(null);

  async function locateDevice() {
    const currentPosition = await requestPosition();
    if (!currentPosition) return;
    if (!containsPoint(MAP_BOUNDS, currentPosition)) {
      showErrorToast(t("map.search.outsideKorea"));
      return;
    }
    setAccuracyM(currentPosition.accuracyM);
    onLocated(currentPosition);
  }

  const markers: MapMarker[] = [];
  const circles: MapCircle[] = [];
  if (origin) {
    markers.push({ id: "device", kind: "device", ...origin, label: t("map.myLocation") });
    if (accuracyM !== null) circles.push({ ...origin, radiusM: accuracyM });
  }
  return { markers, circles, locateDevice, fault, clearFault: () => setFault(null) };
}
