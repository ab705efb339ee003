import { useTranslation } from "react-i18next";
import { Field } from "../../../components/forms/Field";
import { MoneyField } from "../../../components/forms/MoneyField";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import type { SearchFilters } from "../../../utils/directory/searchCriteria";
import type { FilterErrors } from "../validateFilters";

interface TuitionFilterProps {
  filters: SearchFilters;
  errors: FilterErrors;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export function TuitionFilter({ filters, errors, onChange }: TuitionFilterProps) {
  const { t } = useTranslation();
  return (
    <Field
      label={t("search.filters.monthlyTuition")}
      error={errors.minTuitionKRW ?? errors.maxTuitionKRW}
    >
      <Row gap="sm">
        <Column fill>
          <MoneyField
            isLabelHidden
            label={t("search.filters.minTuition")}
            placeholder={t("search.filters.minPlaceholder")}
            unit={t("search.filters.tuitionUnit")}
            value={filters.minTuitionKRW}
            onChange={(minTuitionKRW) => onChange({ minTuitionKRW })}
          />
        </Column>
        <Text aria-hidden color="textMuted">
          ~
        </Text>
        <Column fill>
          <MoneyField
            isLabelHidden
            label={t("search.filters.maxTuition")}
            placeholder={t("search.filters.maxPlaceholder")}
            unit={t("search.filters.tuitionUnit")}
            value={filters.maxTuitionKRW}
            onChange={(maxTuitionKRW) => onChange({ maxTuitionKRW })}
          />
        </Column>
      </Row>
    </Field>
  );
}
