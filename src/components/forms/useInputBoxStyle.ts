import { RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useIsOnSurface } from "../ui/SurfaceContext";

/** The outlined box of a text input or a picker. */
export function useInputBoxStyle(state: { isFocused?: boolean; hasError: boolean }) {
  const styles = useStyles();
  const isOnSurface = useIsOnSurface();
  return [
    styles.box,
    isOnSurface && styles.onSurface,
    state.isFocused && styles.focused,
    state.hasError && styles.invalid,
  ];
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
}));
