import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";

export function AuditHeading() {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.heading}>
      <Text role="heading" variant="heading">
        {t("safety.audit.title")}
      </Text>
      <Text variant="caption" color="textMuted">
        {t("safety.audit.retention")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.md, paddingHorizontal: SPACE.xs },
});
