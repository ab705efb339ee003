import { StyleSheet } from "react-native";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface ChipSelectProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  /** `segments` stretches the chips across the width, as a filter bar; `grid` has four columns. */
  layout?: "wrap" | "scroll" | "segments" | "grid";
}

/** Chips of which one is selected. */
export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
  layout = "wrap",
}: ChipSelectProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={layout === "scroll"}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isStretched={layout === "segments" || layout === "grid"}
          style={layout === "grid" && styles.gridCell}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  gridCell: { flexBasis: "21%" },
});
