import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { MIN_TOUCH_SIZE, SPACE } from "../../../constants/theme";
import type { Selection } from "../../../hooks/useSelection";

export function SelectionHeader({
  listedIds,
  selection,
}: {
  listedIds: string[];
  selection: Selection;
}) {
  const { t } = useTranslation();
  const count = selection.selectedIds.size;

  return (
    <Row gap="lg" style={styles.header}>
      <Column fill>
        <Text aria-live="polite" variant="heading">
          {count > 0
            ? t("roster.selection.count", { count })
            : t("roster.selection.listed", { count: listedIds.length })}
        </Text>
      </Column>
      {count > 0 && (
        <TextButton
          label={t("roster.selection.clear")}
          color="textMuted"
          onPress={() => selection.replaceIds([])}
        />
      )}
      {listedIds.length > 0 && !selection.areAllSelected(listedIds) && (
        <TextButton
          label={t("roster.selection.selectAll")}
          onPress={() => selection.toggleIds(listedIds)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.xs },
});
