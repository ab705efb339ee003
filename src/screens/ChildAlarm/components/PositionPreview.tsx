import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MapView, type MapViewHandle } from "../../../components/map/MapView";
import { createPositionScene } from "../../../components/safety/createPositionScene";
import { Touchable } from "../../../components/ui/Touchable";
import { RADIUS, SPACE } from "../../../constants/theme";
import type { LocatedState } from "../../../utils/childLocation";
import { MAP_ZOOM } from "../../../utils/map/geography";

interface PositionPreviewProps {
  label: string;
  childName: string;
  state: LocatedState;
  onPress: () => void;
}

export function PositionPreview({ label, childName, state, onPress }: PositionPreviewProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const { lat, lng } = state.position;

  useEffect(() => {
    mapRef.current?.moveCamera({ center: { lat, lng }, zoom: MAP_ZOOM.street });
  }, [lat, lng]);

  return (
    <MapView
      ref={mapRef}
      isStatic
      {...createPositionScene(state, childName, label)}
      style={styles.map}
    >
      <Touchable
        aria-label={t("alarm.guardian.enlargeMap")}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, marginTop: SPACE.md, marginBottom: SPACE.xs, borderRadius: RADIUS.input },
});
