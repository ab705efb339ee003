import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { FONT_FAMILY, MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONT_FAMILY;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives every digit the same width, for amounts and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILY[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
});
