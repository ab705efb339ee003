import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage, hasErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { getUsableData } from "../../cache/getUsableData";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { COUNTRY_CAMERA, MAP_ZOOM } from "../../utils/map/geography";
import { MapView } from "../../components/map/MapView";
import type { MapCamera } from "../../utils/map/messages";
import { LocationFaultBanner } from "../../components/permissions/LocationFaultBanner";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Row } from "../../components/ui/Flex";
import { Footnote } from "../../components/ui/Footnote";
import { useEntrance, useSetEntrance } from "../../hooks/api/useEntrance";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { showSuccessToast } from "../../state/toast";
import { MAX_SCAN_DISTANCE_M } from "../../utils/attendance/entranceCode";
import { useEntrancePin } from "./useEntrancePin";

function getInitialCamera({ position, dongPosition }: Schemas["Entrance"]): MapCamera {
  if (position) return { center: position, zoom: MAP_ZOOM.neighborhood };
  return dongPosition ? { center: dongPosition, zoom: MAP_ZOOM.dong } : COUNTRY_CAMERA;
}

function isDistanceError(error: unknown): boolean {
  return (
    hasErrorCode(error, "entranceFarFromBuilding") ||
    hasErrorCode(error, "entranceFarFromDong") ||
    hasErrorCode(error, "entranceOutsideProvince")
  );
}

export function EntrancePositionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEntrance();
  const setEntrance = useSetEntrance();
  const { mapRef, chosenPoint, fault, choosePoint, chooseDevicePosition } = useEntrancePin();
  const allowLeaving = useDiscardGuard(chosenPoint !== null);
  const entrance = getUsableData(query);
  const point = chosenPoint ?? entrance?.position;
  const isPointRefused = point === setEntrance.variables && isDistanceError(setEntrance.error);
  const title = t("entrance.position.title");

  async function savePosition() {
    if (!point) return;
    try {
      await setEntrance.mutateAsync(point);
    } catch (error) {
      if (isDistanceError(error)) return;
      throw error;
    }
    showSuccessToast(t("entrance.position.saved"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!entrance) {
    return (
      <ScreenFallback title={title} query={query} skeleton={<HeroCardShape bodyHeight={320} />} />
    );
  }
  return (
    <StackScreen
      title={title}
      footer={
        <>
          {fault && <LocationFaultBanner fault={fault} onRetry={chooseDevicePosition} />}
          {isPointRefused ? (
            <Banner
              icon="alert-circle"
              tone="danger"
              message={getErrorMessage(setEntrance.error)}
            />
          ) : (
            <Footnote>{t("entrance.position.hint", { distanceM: MAX_SCAN_DISTANCE_M })}</Footnote>
          )}
          <Row gap="sm" align="stretch">
            <Button
              variant="dashed"
              icon="locate"
              label={t("entrance.position.useDevice")}
              onPress={chooseDevicePosition}
            />
            <Button fill label={t("common.save")} disabled={!point} onPress={savePosition} />
          </Row>
        </>
      }
    >
      <MapView
        ref={mapRef}
        label={t("entrance.position.mapLabel")}
        initialCamera={getInitialCamera(entrance)}
        markers={point ? [{ ...point, id: "entrance", kind: "pin", label: title }] : []}
        circles={point ? [{ ...point, radiusM: MAX_SCAN_DISTANCE_M }] : []}
        onMapPress={choosePoint}
        style={styles.map}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
