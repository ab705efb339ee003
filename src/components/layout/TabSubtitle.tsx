import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Row } from "../ui/Flex";
import { Tag } from "../ui/Tag";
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
      <Row gap="sm">
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {text}
        </Text>
        <Tag icon="swap-horizontal" tone="primary" label={t("members.switcher.tag")} />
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
