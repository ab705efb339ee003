import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { Column, Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { TextButton } from "../../../components/ui/TextButton";
import { SPACE } from "../../../constants/theme";
import { listOptionalFields, type SearchFilters } from "../../../utils/directory/searchCriteria";
import { formatNumber } from "../../../utils/money";

interface UnknownValuesOfferProps {
  filters: SearchFilters;
  unknownCounts: Schemas["AcademySearchResult"]["unknownCounts"];
  onChange: (filters: SearchFilters) => void;
}

/** Counts the academies that are hidden only because a filtered value is unknown, and offers them. */
export function UnknownValuesOffer({ filters, unknownCounts, onChange }: UnknownValuesOfferProps) {
  const { t } = useTranslation();
  const { includeUnknown } = filters;
  const fields = listOptionalFields(filters)
    .filter((field) => includeUnknown || unknownCounts[field] > 0)
    .map((field) => t(`search.unknown.field.${field}`))
    .join(t("search.unknown.fieldSeparator"));
  if (fields === "") return null;

  const count = unknownCounts.total;
  return (
    <Row gap="sm" style={styles.offer}>
      <Column fill>
        <Footnote icon={includeUnknown ? "eye-outline" : "eye-off-outline"}>
          {includeUnknown
            ? t("search.unknown.included", { fields })
            : t("search.unknown.hidden", { fields, count, amount: formatNumber(count) })}
        </Footnote>
      </Column>
      <TextButton
        label={t(includeUnknown ? "search.unknown.hide" : "search.unknown.show")}
        onPress={() => onChange({ ...filters, includeUnknown: !includeUnknown })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ offer: { marginTop: -SPACE.sm, paddingRight: SPACE.xs } });
