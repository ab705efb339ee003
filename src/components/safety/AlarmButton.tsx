import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import { FULL_SCREEN_COLORS, MAX_COMPACT_FONT_SCALE, RADIUS, SPACE } from "../../constants/theme";
import type { IconName } from "../../types/icons";
import { Text } from "../ui/Text";
import { Touchable, type TouchableProps } from "../ui/Touchable";

export interface AlarmButtonProps extends Pick<
  TouchableProps,
  "aria-label" | "disabled" | "isEmergency" | "onPress" | "style"
> {
  icon: IconName;
  label: string;
  variant?: "filled" | "translucent" | "outlined";
  isLarge?: boolean;
  /** The color behind the button, which a filled one gives its label. */
  screenColor?: string;
}

/** A button on the colored background of an alarm screen. */
export function AlarmButton({
  icon,
  label,
  variant = "translucent",
  isLarge,
  screenColor = FULL_SCREEN_COLORS.alarm,
  style,
  ...props
}: AlarmButtonProps) {
  const color = variant === "filled" ? screenColor : FULL_SCREEN_COLORS.text;
  return (
    <Touchable style={[styles.button, styles[variant], isLarge && styles.large, style]} {...props}>
      <Ionicons aria-hidden name={icon} size={isLarge ? 24 : 18} color={color} />
      <Text
        variant={isLarge ? "title" : "heading"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 60 },
  filled: { backgroundColor: FULL_SCREEN_COLORS.text },
  translucent: { backgroundColor: FULL_SCREEN_COLORS.control },
  outlined: { borderWidth: 1.5, borderColor: FULL_SCREEN_COLORS.text },
});
