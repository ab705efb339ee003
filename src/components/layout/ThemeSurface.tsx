import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { COLORS_BY_SCHEME, DURATION_MS } from "../../constants/theme";
import { useThemeScheme } from "../../hooks/useColors";

/** Applies the theme to the system bars, and fades from the previous theme when it changes. */
export function ThemeSurface({ children }: { children: ReactNode }) {
  const scheme = useThemeScheme();
  const oppositeScheme = scheme === "dark" ? "light" : "dark";
  const appliedSchemeRef = useRef(scheme);
  const overlayOpacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: overlayOpacity.get() }));

  useLayoutEffect(() => {
    void setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background);
    if (appliedSchemeRef.current === scheme) return;
    appliedSchemeRef.current = scheme;
    overlayOpacity.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: DURATION_MS.theme })),
    );
  }, [scheme, overlayOpacity]);

  return (
    <View style={[styles.surface, { backgroundColor: COLORS_BY_SCHEME[scheme].background }]}>
      <StatusBar style={oppositeScheme} />
      {/* React Native styles Android's three-button bar only at launch, by the system's theme. */}
      <NavigationBar style={oppositeScheme} />
      {children}
      <Animated.View
        style={[
          styles.overlay,
          { backgroundColor: COLORS_BY_SCHEME[oppositeScheme].background },
          fadeStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
