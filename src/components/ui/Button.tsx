import { ActivityIndicator, StyleSheet } from "react-native";
import { DASHED_BORDER, RADIUS, SPACE } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useColors } from "../../hooks/useColors";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  /** A screen has one filled button; the others are dashed. */
  variant?: "filled" | "dashed";
  tone?: "primary" | "danger" | "neutral";
  /** Takes the remaining width of a Row. */
  fill?: boolean;
  /** Shows progress for work that something else started, such as the keyboard's return key. */
  isBusy?: boolean;
}

/** Shows progress while the promise that `onPress` returns is pending. */
export function Button({
  label,
  icon,
  variant = "filled",
  tone = "primary",
  fill,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { runAction, isRunning } = useAction(onPress);
  const showsProgress = isRunning || isBusy;
  const toneColor = `${tone}Text` as const;
  const contentColor = variant === "filled" ? "onPrimary" : toneColor;
  const variantStyle =
    variant === "filled"
      ? { backgroundColor: colors[toneColor] }
      : { ...DASHED_BORDER, borderColor: colors[tone === "primary" ? "primary" : toneColor] };

  return (
    <Touchable
      aria-busy={showsProgress}
      onPress={runAction}
      style={[styles.button, variantStyle, fill && styles.fill, style]}
      {...props}
    >
      {showsProgress && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!showsProgress && icon && <Icon name={icon} color={contentColor} />}
      <Text variant="heading" color={contentColor} align="center">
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
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  fill: { flex: 1 },
});
