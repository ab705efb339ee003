import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapButton } from "../../../components/map/MapButton";
import { MapView } from "../../../components/map/MapView";
import { LocationFaultBanner } from "../../../components/permissions/LocationFaultBanner";
import { RADIUS, SPACE, TAB_BAR_HEIGHT } from "../../../constants/theme";
import { useMarkers } from "../../../hooks/api/useMarkers";
import { createFilterQuery } from "../../../utils/directory/searchCriteria";
import { useSearchCriteria } from "../useSearchCriteria";
import { createMapMarker } from "./createMapMarker";
import { MapHeader } from "./MapHeader";
import { MarkerNotice } from "./MarkerNotice";
import { MarkerSheet } from "./MarkerSheet";
import { SelectedAcademyCard } from "./SelectedAcademyCard";
import { useDeviceMarker } from "./useDeviceMarker";
import { useMarkerSelection } from "./useMarkerSelection";
import { useSearchArea } from "./useSearchArea";

interface SearchMapProps {
  /** The height of the compare tray, which covers the bottom of the map. */
  trayHeight: number;
  onShowList: () => void;
}

export function SearchMap({ trayHeight, onShowList }: SearchMapProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const criteria = useSearchCriteria();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = trayHeight + footerHeight;
  const { bounds, markerRegion, hasMovedSinceSearch, searchArea, searchNearby, mapProps } =
    useSearchArea(criteria.region, bottomInset);
  const markerCriteria = { ...criteria, region: markerRegion };
  const markerQuery = useMarkers(createFilterQuery(markerCriteria), bounds);
  const results = markerQuery.data?.items ?? [];
  const selection = useMarkerSelection(results, criteria);
  const device = useDeviceMarker(searchNearby);

  function dismissOverlays() {
    Keyboard.dismiss();
    selection.clearSelection();
    device.clearFault();
  }

  return (
    <MapView
      {...mapProps}
      label={t("map.search.label")}
      markers={[
        ...results.map((marker) => createMapMarker(marker, selection.isSelected(marker))),
        ...device.markers,
      ]}
      circles={device.circles}
      bottomInset={bottomInset}
      controls={
        <MapButton icon="locate" label={t("map.myLocation")} onPress={device.locateDevice} />
      }
      areControlsHidden={selection.academyId !== null}
      fallbackAction={{ icon: "list", label: t("map.search.showList"), onPress: onShowList }}
      onMarkerPress={selection.selectMarkers}
      onMapPress={dismissOverlays}
      style={[styles.map, { marginBottom: insets.bottom + TAB_BAR_HEIGHT }]}
    >
      <MapHeader
        query={markerQuery}
        onSearchArea={bounds && hasMovedSinceSearch ? () => searchArea(bounds) : undefined}
      />
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { bottom: trayHeight }]}
      >
        {device.fault && <LocationFaultBanner fault={device.fault} onRetry={device.locateDevice} />}
        {selection.academyId ? (
          <SelectedAcademyCard academyId={selection.academyId} filters={criteria.filters} />
        ) : (
          <MarkerNotice query={markerQuery} onShowList={onShowList} />
        )}
      </View>
      <MarkerSheet {...selection.sheetProps} criteria={markerCriteria} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    marginTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  footer: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    gap: SPACE.sm,
    paddingBottom: SPACE.md,
    pointerEvents: "box-none",
  },
});
