import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TAB_BAR_HEIGHT } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { hideToast, useToastStore, type ToastContent } from "../../state/toast";
import { Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";

export function Toast({ toast }: { toast: ToastContent }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerHeight = useToastStore((state) => state.footerHeight);
  const bottomOffset = Math.max(TAB_BAR_HEIGHT + SPACE.xxl, footerHeight + SPACE.sm);
  const { kind, message, action } = toast;

  return (
    <KeyboardStickyView
      style={[
        styles.position,
        !action && styles.passThrough,
        { bottom: insets.bottom + bottomOffset },
      ]}
    >
      <Row role="alert" gap="sm" style={[styles.toast, kind === "error" && styles.error]}>
        <Icon name={kind === "error" ? "alert-circle" : "checkmark-circle"} color="onPrimary" />
        <Text variant="secondary" weight="semiBold" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="onPrimary"
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: "absolute", left: SPACE.lg, right: SPACE.lg },
  passThrough: { pointerEvents: "none" },
  toast: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.button, backgroundColor: colors.text },
  error: { backgroundColor: colors.dangerText },
  message: { flex: 1, paddingVertical: 14 },
}));
