import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Column, Row } from "../../../components/ui/Flex";
import { Mascot } from "../../../components/ui/Mascot";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";

export function ScanHint({ status }: { status: "scanning" | "checking" }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="md" style={styles.hint}>
      <Mascot size={68} />
      <Column fill gap="xs">
        <Text role="heading" variant="heading">
          {t(`attendance.scan.${status}.title`)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t(`attendance.scan.${status}.message`)}
        </Text>
      </Column>
      {status === "checking" && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl },
});
