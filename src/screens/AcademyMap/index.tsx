import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { StackScreen } from "../../components/layout/StackScreen";
import { MapButton } from "../../components/map/MapButton";
import { MapView, type MapViewHandle } from "../../components/map/MapView";
import { Row } from "../../components/ui/Flex";
import { Footnote } from "../../components/ui/Footnote";
import { IconTile } from "../../components/ui/IconTile";
import { Text } from "../../components/ui/Text";
import type { ScreenProps } from "../../types/navigation";

export function AcademyMapScreen({ route }: ScreenProps<"AcademyMap">) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const { name, address, marker, camera } = route.params;

  return (
    <StackScreen
      title={name}
      footer={
        <>
          <Row gap="md">
            <IconTile icon="location" tone="accent" size={40} />
            <Text selectable variant="secondary">
              {address}
            </Text>
          </Row>
          {marker.kind === "dong" && <Footnote>{t("map.academy.dongOnly")}</Footnote>}
        </>
      }
    >
      <MapView
        ref={mapRef}
        label={t("map.academy.label", { name })}
        initialCamera={camera}
        markers={[marker]}
        controls={
          <MapButton
            icon="location-outline"
            label={t("map.academy.recenter")}
            onPress={() => mapRef.current?.moveCamera(camera)}
          />
        }
        style={styles.map}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
