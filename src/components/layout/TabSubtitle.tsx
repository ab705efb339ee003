import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Opens the mode switcher. The third tab provides it, because a switch unmounts its screen. */
export const OpenSwitcherContext = createContext<(() => void) | null>(null);

export function TabSubtitle({ text }: { text: string }) {
  const { t } = useTranslation();
  const openSwitcher = use(OpenSwitcherContext);
  if (!openSwitcher) {
    return (
      <Text variant="secondary" color="textMuted" numberOfLines={2}>
        {text}
      </Text>
    );
  }

  return (
    <Touchable
      aria-label={t("members.switcher.open", { name: text })}
      onPress={openSwitcher}
      style={styles.button}
    >
      <Row gap="xs">
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {text}
        </Text>
        <Icon name="chevron-down-circle" size={18} color="primaryText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding enlarges the touch target, and the margin keeps the header's height.
  button: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingVertical: SPACE.md,
    marginVertical: -SPACE.md,
  },
});
