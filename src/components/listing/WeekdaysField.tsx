import { StyleSheet } from "react-native";
import { Field, type FieldProps } from "../forms/Field";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Flex";
import { SPACE } from "../../constants/theme";
import { toggleItem } from "../../utils/collections";
import { formatWeekday, MONDAY_TO_SUNDAY } from "../../utils/dates";

/** Denser than ChipMultiSelect, so that the week fits on one line on most phones. */
export function WeekdaysField({ label, error, value, onChange }: FieldProps<number[]>) {
  return (
    <Field label={label} error={error}>
      <Row wrap role="group" aria-label={label} style={styles.row}>
        {MONDAY_TO_SUNDAY.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday).charAt(0)}
            aria-label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday))}
            style={styles.chip}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.xs / 2 },
  chip: { flexGrow: 1, maxWidth: "25%" },
});
