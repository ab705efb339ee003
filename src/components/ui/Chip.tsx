import { DASHED_BORDER, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useDeviceServices } from "../../services/DeviceServices";
import { Row } from "./Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { useIsOnSurface } from "./SurfaceContext";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The smaller, outlined form for an action inside a card. */
  isCompact?: boolean;
  /** Fills its share of the row, and so needs less padding. */
  isStretched?: boolean;
}

export function Chip({
  label,
  role = "button",
  isSelected = false,
  icon,
  trailingIcon,
  isCompact,
  isStretched,
  style,
  onPress,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const isOnSurface = useIsOnSurface();
  const { haptics } = useDeviceServices();
  const color = isSelected ? "primaryText" : "text";

  function handlePress() {
    haptics.play("selection");
    return onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={handlePress}
      style={[isStretched && styles.stretched, style]}
      {...props}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.pill,
          isOnSurface && styles.onSurface,
          isCompact && styles.compact,
          isStretched && styles.stretchedPill,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant={isCompact ? "caption" : "secondary"}
          weight={isSelected ? "semiBold" : "regular"}
          color={color}
          align="center"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.hero,
    borderWidth: DASHED_BORDER.borderWidth,
    borderStyle: "solid",
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  onSurface: { borderColor: colors.neutralSoft, backgroundColor: colors.neutralSoft },
  compact: {
    minHeight: 32,
    paddingHorizontal: 10,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretched: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: SPACE.xs },
  selected: { ...DASHED_BORDER, borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
