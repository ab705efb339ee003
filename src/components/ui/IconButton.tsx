import { View } from "react-native";
import { DASHED_BORDER, RADIUS, type ColorName } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `round` is for tab headers; `dashed` stands beside a Button. */
  variant?: "plain" | "round" | "dashed";
  color?: ColorName;
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = variant === "dashed" ? "primaryText" : "text",
  hasBadge,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.plain, styles[variant], style]} {...props}>
      <Icon name={icon} size={23} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  plain: { alignItems: "center" },
  round: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  dashed: {
    ...DASHED_BORDER,
    minWidth: 52,
    minHeight: 52,
    borderRadius: RADIUS.button,
    borderColor: colors.primary,
  },
  badge: {
    position: "absolute",
    top: 8,
    right: 7,
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
