import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeInDown, FadeOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { DURATION_MS, RADIUS, SPACE, TAB_BAR_HEIGHT } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { MAX_COMPARED_ACADEMIES, useComparisonCount } from "../../../state/comparison";
import { reserveFooterHeight } from "../../../state/toast";

export const COMPARE_TRAY_HEIGHT = 48;

function reserveTrayHeight() {
  return reserveFooterHeight(TAB_BAR_HEIGHT + COMPARE_TRAY_HEIGHT);
}

export function CompareTray() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useComparisonCount();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;
  useFocusEffect(reserveTrayHeight);

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS.selection)}
      exiting={FadeOutDown.duration(DURATION_MS.selection)}
      style={[styles.container, { bottom }]}
    >
      <View style={styles.base} />
      <Touchable
        onPress={() => navigation.navigate("Tabs", { screen: "Compare" })}
        style={styles.tray}
      >
        <Icon name="podium" size={18} color="background" />
        <Text variant="secondary" color="border" numberOfLines={1} style={styles.summary}>
          <Text variant="secondary" weight="bold" color="background">
            {t("compare.tray.count", { count })}
          </Text>
          {t("compare.tray.limit", { count: MAX_COMPARED_ACADEMIES })}
        </Text>
        <Text variant="secondary" weight="bold" color="background">
          {t("compare.tray.open")}
        </Text>
        <Icon name="chevron-forward" size={16} color="background" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: "absolute", left: 0, right: 0, paddingHorizontal: SPACE.lg },
  // Hides the list behind the lower corners.
  base: {
    position: "absolute",
    top: "50%",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  tray: {
    height: COMPARE_TRAY_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
  },
  summary: { flex: 1 },
}));
