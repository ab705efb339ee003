import { ActivityIndicator } from "react-native";
import { RADIUS } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useAction, type Action } from "../../hooks/useAction";
import { useColors } from "../../hooks/useColors";
import type { IconName } from "../../types/icons";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

export const MAP_OVERLAY_SHADOW = "0 1px 6px #00000033";

interface MapButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: Action;
}

/** A round button over the map. Shows progress while the promise from `onPress` is pending. */
export function MapButton({ icon, label, onPress }: MapButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isRunning } = useAction(onPress);
  return (
    <Touchable aria-label={label} aria-busy={isRunning} onPress={runAction} style={styles.button}>
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color="text" />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
}));
