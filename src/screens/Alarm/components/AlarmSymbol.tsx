import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";

const PULSE_DURATION_MS = 700;
const MIN_SIZE = 64;
const MAX_SIZE = 200;

/** Takes the height that the text and the call buttons leave, and hides when that is too little. */
export function AlarmSymbol({ isSounding }: { isSounding: boolean }) {
  const [size, setSize] = useState(0);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isSounding ? withRepeat(withTiming(0.82, { duration: PULSE_DURATION_MS }), -1, true) : 1,
    );
  }, [isSounding, scale]);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      style={[styles.frame, { width: size }]}
    >
      {size >= MIN_SIZE && (
        <>
          <Animated.View style={[styles.circle, styles.outerRing, pulseStyle]} />
          <View style={[styles.circle, styles.innerRing]} />
          <View style={[styles.circle, styles.center]}>
            <Ionicons
              name={isSounding ? "megaphone" : "volume-mute"}
              size={size * 0.28}
              color={FULL_SCREEN_COLORS.alarm}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, maxHeight: MAX_SIZE, marginBottom: SPACE.sm },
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
