import { View } from "react-native";
import Animated, { FadeIn, LinearTransition } from "react-native-reanimated";
import { Icon } from "../components/ui/Icon";
import { Text } from "../components/ui/Text";
import { Touchable } from "../components/ui/Touchable";
import {
  DASHED_BORDER,
  DURATION_MS,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
  SPACE,
} from "../constants/theme";
import { createStylesHook } from "../hooks/createStylesHook";
import { useDeviceServices } from "../services/DeviceServices";

interface TabButtonProps {
  icon: "search" | "podium" | "people" | "school" | "ellipsis-horizontal-circle";
  label: string;
  badgeCount?: number;
  isActive: boolean;
  onPress: () => void;
}

/** An outline icon that becomes a dashed pill with its label while active. */
export function TabButton({ icon, label, badgeCount = 0, isActive, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { haptics } = useDeviceServices();

  function selectTab() {
    haptics.play("selection");
    onPress();
  }

  return (
    <Animated.View layout={LinearTransition.duration(DURATION_MS.selection)}>
      <Touchable
        role="tab"
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
        aria-selected={isActive}
        onPress={selectTab}
        style={[styles.tab, isActive && styles.active]}
      >
        <View>
          <Icon
            name={isActive ? icon : `${icon}-outline`}
            size={24}
            color={isActive ? "primaryText" : "textMuted"}
          />
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <Text variant="tag" color="onPrimary" align="center" allowFontScaling={false}>
                {badgeCount}
              </Text>
            </View>
          )}
        </View>
        {isActive && (
          <Animated.View entering={FadeIn.duration(DURATION_MS.selection)}>
            <Text
              variant="secondary"
              weight="semiBold"
              color="primaryText"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Animated.View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  active: { ...DASHED_BORDER, paddingHorizontal: 14, borderColor: colors.primary },
  badge: {
    position: "absolute",
    top: -7,
    right: -7,
    minWidth: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
  },
}));
