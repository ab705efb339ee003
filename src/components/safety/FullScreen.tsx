import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FULL_SCREEN_COLORS, SPACE } from "../../constants/theme";
import { Column } from "../ui/Flex";
import { Text, type TextProps } from "../ui/Text";

interface FullScreenProps {
  gradient: readonly [string, string, ...string[]];
  /** Stays visible when the content scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the alarm and call screens, which look the same in both themes. */
export function FullScreen({ gradient, footer, children }: FullScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradient}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Column gap="md" style={styles.footer}>
        {footer}
      </Column>
    </LinearGradient>
  );
}

export function FullScreenText({ style, ...props }: TextProps) {
  return <Text align="center" style={[styles.text, style]} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md },
  footer: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
  text: { color: FULL_SCREEN_COLORS.text },
});
