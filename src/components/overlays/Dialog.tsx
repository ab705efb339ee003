import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, ScrollView, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { closeDialog, type OpenDialog } from "../../state/dialog";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";

export function Dialog({ dialog }: { dialog: OpenDialog }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive } = dialog;

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeDialog(false);
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.backdrop}>
      <Card variant="hero" gap="xl" style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
        </ScrollView>
        <Row wrap gap="sm">
          {cancelLabel !== null && (
            <Button
              variant="dashed"
              tone="neutral"
              label={cancelLabel}
              onPress={() => closeDialog(false)}
              style={styles.button}
            />
          )}
          <Button
            tone={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
            style={styles.button}
          />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xxl,
    backgroundColor: colors.backdrop,
  },
  card: { width: "100%", maxWidth: 380, maxHeight: "85%" },
  text: { gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: 104 },
}));
