import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { DURATION_MS, RADIUS } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useDeviceServices } from "../../services/DeviceServices";
import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "caption" | "leading"> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** A list row that toggles wherever it is pressed. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useDeviceServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.selection }) },
    ],
  }));

  function toggleSwitch() {
    haptics.play("selection");
    return onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.textMuted}88`,
  },
  trackOn: { backgroundColor: colors.primaryText },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
