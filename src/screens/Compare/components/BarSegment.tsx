import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { DURATION_MS, RADIUS, type ColorName } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";

/** Grows to `widthRatio` of its row. */
export function BarSegment({ color, widthRatio }: { color: ColorName; widthRatio: number }) {
  const backgroundColor = useColors()[color];
  const widthPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));

  useEffect(() => {
    widthPercent.set(
      withTiming(widthRatio * 100, { duration: DURATION_MS.bar, easing: Easing.out(Easing.cubic) }),
    );
  }, [widthPercent, widthRatio]);

  return (
    <Animated.View style={widthStyle}>
      <View style={[styles.fill, { backgroundColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { height: 10, marginRight: 2, borderRadius: RADIUS.pill },
});
