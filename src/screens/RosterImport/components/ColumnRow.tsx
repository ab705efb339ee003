import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Chip } from "../../../components/ui/Chip";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";

interface ColumnRowProps {
  title: string;
  samples: string[];
  field: Schemas["RosterImportField"];
  onPress: () => void;
}

export function ColumnRow({ title, samples, field, onPress }: ColumnRowProps) {
  const { t } = useTranslation();
  const fieldName = t(`rosterImport.field.${field}`);
  return (
    <Row gap="md" style={styles.row}>
      <Column fill>
        <Text weight="semiBold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {samples.join(", ")}
        </Text>
      </Column>
      <Chip
        isCompact
        label={fieldName}
        aria-label={`${title}: ${fieldName}`}
        trailingIcon="chevron-down"
        isSelected={field !== "ignored"}
        onPress={onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
