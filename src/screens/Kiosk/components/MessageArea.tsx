import { ActivityIndicator } from "react-native";
import { Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";
import type { KioskMessage } from "../messages";
import { useKioskLayout } from "../useKioskLayout";

/** Keeps its height when it is empty, so that the keypad never moves. */
export function MessageArea({
  message,
  isBusy,
}: {
  message: KioskMessage | null;
  isBusy: boolean;
}) {
  const colors = useColors();
  const { scale, scaleText } = useKioskLayout();
  const style = {
    height: Math.max(MIN_TOUCH_SIZE, 54 * scale),
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button * scale,
    backgroundColor: message ? colors[`${message.tone}Soft`] : undefined,
  };
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={style}>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {message && (
        <>
          <Icon name={message.icon} size={20 * scale} color={`${message.tone}Text`} />
          <Text
            weight="semiBold"
            color={`${message.tone}Text`}
            numberOfLines={2}
            {...scaleText(16)}
          >
            {message.text}
          </Text>
        </>
      )}
    </Row>
  );
}
