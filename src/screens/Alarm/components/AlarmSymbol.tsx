import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";

const PULSE_DURATION_MS = 700;
const WINDOW_HEIGHT_RATIO = 0.22;

export function AlarmSymbol({ isSounding }: { isSounding: boolean }) {
  const size = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isSounding ? withRepeat(withTiming(0.82, { duration: PULSE_DURATION_MS }), -1, true) : 1,
    );
  }, [isSounding, scale]);

  return (
    <View aria-hidden style={{ width: size, height: size, marginBottom: SPACE.sm }}>
      <Animated.View style={[styles.circle, styles.outerRing, pulseStyle]} />
      <View style={[styles.circle, styles.innerRing]} />
      <View style={[styles.circle, styles.center]}>
        <Ionicons
          name={isSounding ? "megaphone" : "volume-mute"}
          size={size * 0.28}
          color={FULL_SCREEN_COLORS.alarm}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: "absolute",
    borderRadius: RADIUS.pill,
    backgroundColor: FULL_SCREEN_COLORS.control,
  },
  outerRing: { inset: 0 },
  innerRing: { inset: "11%" },
  center: {
    inset: "22%",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: FULL_SCREEN_COLORS.text,
  },
});
