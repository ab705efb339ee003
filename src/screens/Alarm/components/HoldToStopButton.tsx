import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { FullScreenText } from "../../../components/safety/FullScreen";
import { DASHED_BORDER, FULL_SCREEN_COLORS, RADIUS, SPACE } from "../../../constants/theme";

const HOLD_DURATION_MS = 1200;

// The fill shows progress, so it also runs with reduced motion.
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Ignores a tap. A screen reader's activation stops the alarm without a hold. */
export function HoldToStopButton({ onStop }: { onStop: () => void }) {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onStop}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onStop}
      onPressIn={() => progress.set(withTiming(1, FILL_ANIMATION))}
      onPressOut={() => progress.set(withTiming(0))}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <FullScreenText variant="heading">{t("alarm.holdToStop")}</FullScreenText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...DASHED_BORDER,
    minHeight: 56,
    justifyContent: "center",
    padding: SPACE.sm,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderColor: FULL_SCREEN_COLORS.text,
  },
  fill: {
    position: "absolute",
    inset: 0,
    transformOrigin: "left",
    backgroundColor: FULL_SCREEN_COLORS.control,
  },
});
