import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipField } from "../../../components/forms/ChipField";
import type { FieldProps } from "../../../components/forms/Field";
import { TextField } from "../../../components/forms/TextField";
import { Column } from "../../../components/ui/Flex";

const PRESET_CAPACITIES = [10, 30];

function extractFirstNumber(text: string): number | null {
  const digits = /\d+/.exec(text.normalize("NFKC").replace(/,/g, ""));
  return digits && Number(digits[0]);
}

export function CapacityFilter({
  value,
  error,
  onChange,
}: Omit<FieldProps<number | null>, "label">) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(value !== null && !PRESET_CAPACITIES.includes(value));

  function selectOption(option: number | "custom" | null) {
    setIsCustom(option === "custom");
    if (option !== "custom") onChange(option);
  }

  return (
    <Column gap="xs">
      <ChipField<number | "custom" | null>
        label={t("search.filters.capacity")}
        options={[
          { value: null, label: t("search.filters.any") },
          ...PRESET_CAPACITIES.map((count) => ({
            value: count,
            label: t("search.filters.capacityFrom", { count }),
          })),
          { value: "custom", label: t("search.filters.customCapacity") },
        ]}
        value={isCustom ? "custom" : value}
        onChange={selectOption}
      />
      {isCustom && (
        <TextField
          isLabelHidden
          autoFocus={value === null}
          label={t("search.filters.minCapacity")}
          unit={t("search.filters.capacityUnit")}
          inputMode="numeric"
          maxLength={6}
          value={value === null ? "" : String(value)}
          error={error}
          onChange={(text) => onChange(extractFirstNumber(text))}
        />
      )}
    </Column>
  );
}
