import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { containsPoint, MAP_BOUNDS, MAP_ZOOM } from "../../../utils/map/geography";
import { MapButton } from "../../../components/map/MapButton";
import { MapView, type MapViewHandle } from "../../../components/map/MapView";
import { createPositionScene } from "../../../components/safety/createPositionScene";
import { EmptyState } from "../../../components/ui/EmptyState";
import { formatCoordinates, type LocatedState } from "../../../utils/childLocation";

interface PositionMapProps {
  label: string;
  childName: string;
  state: LocatedState;
}

/** Follows the marker until the guardian drags the map. */
export function PositionMap({ label, childName, state }: PositionMapProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const zoomRef = useRef<number>(MAP_ZOOM.street);
  const isFollowingRef = useRef(true);
  const { lat, lng } = state.position;
  const scene = createPositionScene(state, childName, label);

  useEffect(() => {
    if (isFollowingRef.current) {
      mapRef.current?.moveCamera({ center: { lat, lng }, zoom: zoomRef.current });
    }
  }, [lat, lng]);

  function followMarker() {
    isFollowingRef.current = true;
    mapRef.current?.moveCamera(scene.initialCamera);
  }

  if (!containsPoint(MAP_BOUNDS, { lat, lng })) {
    return (
      <EmptyState
        title={t("safety.liveMap.outsideMap")}
        message={formatCoordinates(state.position)}
      />
    );
  }
  return (
    <MapView
      ref={mapRef}
      {...scene}
      onViewportChange={({ zoom }) => {
        zoomRef.current = zoom;
      }}
      onDrag={() => {
        isFollowingRef.current = false;
      }}
      controls={
        <MapButton icon="locate" label={t("safety.liveMap.recenter")} onPress={followMarker} />
      }
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
