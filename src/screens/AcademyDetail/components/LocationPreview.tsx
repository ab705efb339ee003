import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { MAP_OVERLAY_SHADOW } from "../../../components/map/MapButton";
import { MapView } from "../../../components/map/MapView";
import { Footnote } from "../../../components/ui/Footnote";
import { Icon } from "../../../components/ui/Icon";
import { Touchable } from "../../../components/ui/Touchable";
import { RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { createAcademyLocation } from "../../../utils/directory/academyLocation";

/** A small map that opens the full one, with a note when the position is not exact. */
export function LocationPreview({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const location = createAcademyLocation(academy);
  if (!location) return <Footnote>{t("map.academy.noPosition")}</Footnote>;

  return (
    <>
      <MapView
        // A refetch can replace a cached position, and the camera must follow it.
        key={JSON.stringify(location.camera)}
        isStatic
        label={t("map.academy.label", { name: academy.name })}
        initialCamera={location.camera}
        markers={[location.marker]}
        style={styles.map}
      >
        <Touchable
          aria-label={t("map.academy.enlarge")}
          onPress={() => navigation.navigate("AcademyMap", location)}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.badge}>
            <Icon name="expand-outline" size={18} color="text" />
          </View>
        </Touchable>
      </MapView>
      {location.marker.kind === "dong" && <Footnote>{t("map.academy.dongOnly")}</Footnote>}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { height: 200, borderRadius: RADIUS.input },
  badge: {
    position: "absolute",
    top: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
}));
