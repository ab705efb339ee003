import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { DURATION_MS, RADIUS, SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";

/** Pulses its children: cards and SkeletonBlocks in the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: DURATION_MS.skeleton }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[{ gap: SPACE.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = "100%",
  height = 14,
  radius = RADIUS.tag,
}: SkeletonBlockProps) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
