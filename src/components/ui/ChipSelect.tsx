import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import { Row } from "./Flex";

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
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      isStretched={layout === "segments" || layout === "grid"}
      style={layout === "grid" && styles.gridCell}
    />
  ));
  // Four segments that exceed one line wrap two and two, which leaves no chip alone on a line.
  const wrapsInPairs = layout === "segments" && chips.length === 4;

  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={layout === "scroll"}>
      {wrapsInPairs ? (
        <>
          <Row wrap style={styles.pair}>
            {chips.slice(0, 2)}
          </Row>
          <Row wrap style={styles.pair}>
            {chips.slice(2)}
          </Row>
        </>
      ) : (
        chips
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  gridCell: { flexBasis: "21%" },
  pair: { flexGrow: 1, maxWidth: "100%", columnGap: SPACE.sm },
});
