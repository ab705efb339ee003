import { View } from "react-native";
import { DASHED_BORDER, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { toggleItem } from "../../utils/collections";
import { MONDAY_TO_SUNDAY, formatWeekday } from "../../utils/dates";
import { Field, type FieldProps } from "../forms/Field";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const CIRCLE_SIZE = 38;

/** Denser than ChipMultiSelect, so that the week fits on one line at 320 points. */
export function WeekdaysField({ label, error, value, onChange }: FieldProps<number[]>) {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <Row role="group" aria-label={label} style={styles.row}>
        {MONDAY_TO_SUNDAY.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday)}
              onPress={() => onChange(toggleItem(value, weekday))}
              style={styles.day}
            >
              <View style={[styles.circle, isSelected && styles.selected]}>
                <Text
                  variant="secondary"
                  weight="semiBold"
                  color={isSelected ? "primaryText" : "text"}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {formatWeekday(weekday).charAt(0)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  // On the narrowest phones the touch targets reach into the form's margins.
  row: { width: "100%", minWidth: MONDAY_TO_SUNDAY.length * MIN_TOUCH_SIZE, alignSelf: "center" },
  day: { flex: 1, alignItems: "center" },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: colors.neutralSoft,
  },
  selected: { ...DASHED_BORDER, borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
