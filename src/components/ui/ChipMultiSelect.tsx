import { toggleItem } from "../../utils/collections";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import type { SelectOption } from "./ChipSelect";

interface ChipMultiSelectProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: SelectOption<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function ChipMultiSelect<Value>({
  label,
  options,
  values,
  onChange,
}: ChipMultiSelectProps<Value>) {
  return (
    <ChipRow role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </ChipRow>
  );
}
