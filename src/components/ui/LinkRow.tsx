import { DASHED_BORDER, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import type { Action } from "../../hooks/useAction";
import type { IconName } from "../../types/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface LinkRowProps {
  icon: IconName;
  label: string;
  onPress: Action;
}

/** The dashed row at the bottom of a hero card. */
export function LinkRow({ icon, label, onPress }: LinkRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} size={17} color="textMuted" />
      <Text variant="secondary" weight="semiBold" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={17} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...DASHED_BORDER,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.input,
    borderColor: `${colors.textMuted}55`,
    backgroundColor: colors.background,
  },
  label: { flex: 1 },
}));
