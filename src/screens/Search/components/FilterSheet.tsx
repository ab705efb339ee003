import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipField } from "../../../components/forms/ChipField";
import { listGradeBandOptions, listSubjectOptions } from "../../../components/forms/domainOptions";
import { Field } from "../../../components/forms/Field";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { ChipMultiSelect } from "../../../components/ui/ChipMultiSelect";
import { MIN_TOUCH_SIZE, SPACE } from "../../../constants/theme";
import { updateSearch, useSearchStore } from "../../../state/search";
import { EMPTY_FILTERS, type SearchFilters } from "../../../utils/directory/searchCriteria";
import { formatNumber } from "../../../utils/money";
import { useFilterPreview } from "../useFilterPreview";
import { areFiltersValid, validateFilters } from "../validateFilters";
import { CapacityFilter } from "./CapacityFilter";
import { TuitionFilter } from "./TuitionFilter";
import { UnknownValuesOffer } from "./UnknownValuesOffer";

export function FilterSheet({ isOpen, onClose }: Pick<SheetProps, "isOpen" | "onClose">) {
  const { t } = useTranslation();
  const appliedFilters = useSearchStore((state) => state.filters);
  const [draft, setDraft] = useState<SearchFilters | null>(null);
  const filters = draft ?? appliedFilters;
  const errors = validateFilters(filters);
  const preview = useFilterPreview(filters, { isEnabled: isOpen });
  const updateDraft = (changes: Partial<SearchFilters>) => setDraft({ ...filters, ...changes });

  function closeSheet() {
    setDraft(null);
    onClose();
  }

  function applyFilters() {
    updateSearch({ filters });
    closeSheet();
  }

  const applyLabel = preview
    ? t("search.filters.applyWithCount", {
        count: preview.totalCount,
        amount: formatNumber(preview.totalCount),
      })
    : t("search.filters.apply");

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("search.filters.title")}
      action={{ label: t("search.filters.reset"), onPress: () => setDraft(EMPTY_FILTERS) }}
      footer={
        <Button label={applyLabel} disabled={!areFiltersValid(filters)} onPress={applyFilters} />
      }
    >
      <Field label={t("search.filters.subject")}>
        <ChipMultiSelect
          label={t("search.filters.subject")}
          options={listSubjectOptions()}
          values={filters.subjects}
          onChange={(subjects) => updateDraft({ subjects })}
        />
      </Field>
      <ChipField
        label={t("search.filters.grade")}
        options={[{ value: null, label: t("search.filters.any") }, ...listGradeBandOptions()]}
        value={filters.grade}
        onChange={(grade) => updateDraft({ grade })}
      />
      <TuitionFilter filters={filters} errors={errors} onChange={updateDraft} />
      <CapacityFilter
        value={filters.minCapacity}
        error={errors.minCapacity}
        onChange={(minCapacity) => updateDraft({ minCapacity })}
      />
      <View style={styles.offer}>
        {preview && (
          <UnknownValuesOffer
            filters={filters}
            unknownCounts={preview.unknownCounts}
            onChange={setDraft}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that the chips do not move under a finger when the offer appears.
  offer: { minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACE.lg },
});
