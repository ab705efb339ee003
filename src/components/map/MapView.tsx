import { useImperativeHandle, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useColors, useThemeScheme } from "../../hooks/useColors";
import { useDeviceServices } from "../../services/DeviceServices";
import type { ButtonProps } from "../ui/Button";
import { MapButton } from "./MapButton";
import { MapFailure } from "./MapFailure";
import type { MapCamera, MapCircle, MapMarker } from "../../utils/map/messages";
import { useMapBridge, type MapEventHandlers } from "./useMapBridge";

export interface MapViewHandle {
  moveCamera: (camera: MapCamera) => void;
}

interface MapViewProps extends MapEventHandlers {
  ref?: Ref<MapViewHandle>;
  /** Read by screen readers. */
  label: string;
  /** Later changes are ignored; call `moveCamera` on the ref. */
  initialCamera: MapCamera;
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** Ignores touches, so that the map can be part of scrolling content. */
  isStatic?: boolean;
  /** The height of anything that covers the bottom of the map. */
  bottomInset?: number;
  /** MapButtons, shown above the zoom buttons. */
  controls?: ReactNode;
  areControlsHidden?: boolean;
  /** Offered when the map fails, such as a switch to the list. */
  fallbackAction?: ButtonProps;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  /** Overlays, shown while the map runs. */
  children?: ReactNode;
}

/** A street map of Korea that makes no network request. */
export function MapView({
  ref,
  label,
  initialCamera,
  markers = [],
  circles = [],
  isStatic = false,
  bottomInset = 0,
  controls,
  areControlsHidden = isStatic,
  fallbackAction,
  style,
  children,
  ...handlers
}: MapViewProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { mapHost } = useDeviceServices();
  const scene = {
    scheme: useThemeScheme(),
    language: i18n.language,
    tileAttribution: mapHost.tileArchive?.attribution ?? null,
    outlineNotice: t("map.outlineNotice"),
    bottomInset,
    markers,
    circles,
  };
  const { lifecycle, webViewRef, handleMessage, moveCamera, changeZoom } = useMapBridge(
    scene,
    initialCamera,
    handlers,
  );
  useImperativeHandle(ref, () => ({ moveCamera }));

  if (lifecycle.status === "failed") {
    return (
      <View style={[styles.container, style]}>
        <MapFailure
          onRetry={lifecycle.remountPage}
          fallbackAction={fallbackAction}
          bottomInset={bottomInset}
        />
      </View>
    );
  }

  const isReady = lifecycle.status === "ready";
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.page, isStatic && styles.staticPage]}>
        <mapHost.WebView
          key={lifecycle.mountKey}
          ref={webViewRef}
          label={label}
          onMessage={handleMessage}
          onProcessTerminated={lifecycle.handleTermination}
          onLoadError={() => lifecycle.setStatus("failed")}
        />
      </View>
      {!isReady && (
        <View style={[styles.loadingCover, { paddingBottom: bottomInset }]}>
          <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
        </View>
      )}
      {isReady && !areControlsHidden && (
        <View style={styles.controls}>
          {controls}
          <MapButton icon="add" label={t("map.zoomIn")} onPress={() => changeZoom(1)} />
          <MapButton icon="remove" label={t("map.zoomOut")} onPress={() => changeZoom(-1)} />
        </View>
      )}
      {isReady && children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: "hidden", backgroundColor: colors.neutralSoft },
  page: { flex: 1 },
  staticPage: { pointerEvents: "none" },
  loadingCover: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    backgroundColor: colors.neutralSoft,
  },
  controls: { position: "absolute", top: SPACE.md, right: SPACE.md, gap: SPACE.sm },
}));
