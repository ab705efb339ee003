import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { MIN_TOUCH_SIZE, SPACE } from "../../../constants/theme";
import type { Selection } from "../../../hooks/useSelection";

export function SelectionHeader({
  listedCount,
  selectableIds,
  selection,
}: {
  listedCount: number;
  /** What "Select all" selects. */
  selectableIds: string[];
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
            : t("roster.selection.listed", { count: listedCount })}
        </Text>
      </Column>
      {count > 0 && (
        <TextButton
          label={t("roster.selection.clear")}
          color="textMuted"
          onPress={() => selection.replaceIds([])}
        />
      )}
      {selectableIds.length > 0 && !selection.areAllSelected(selectableIds) && (
        <TextButton
          label={t("roster.selection.selectAll")}
          onPress={() => selection.toggleIds(selectableIds)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.xs },
});
