import { DASHED_BORDER, MAX_COMPACT_FONT_SCALE, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { HOUR_AXIS_WIDTH, type GridDay } from "./types";

interface WeekGridHeaderProps {
  days: GridDay[];
  /** Given when the grid shows one day. The labels are then controls. */
  selectedWeekday?: number;
  onSelect: (weekday: number) => void;
}

export function WeekGridHeader({ days, selectedWeekday, onSelect }: WeekGridHeaderProps) {
  const styles = useStyles();

  if (selectedWeekday === undefined) {
    return (
      <Row style={styles.labels}>
        {days.map((day) => (
          <Column key={day.weekday} fill>
            <DayLabel {...day} />
          </Column>
        ))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup">
      {days.map((day) => (
        <Touchable
          key={day.weekday}
          role="radio"
          aria-checked={day.weekday === selectedWeekday}
          onPress={() => onSelect(day.weekday)}
          style={[styles.option, day.weekday === selectedWeekday && styles.selectedOption]}
        >
          <DayLabel {...day} />
        </Touchable>
      ))}
    </Row>
  );
}

function DayLabel({ label, isToday }: GridDay) {
  return (
    <Text
      variant="tag"
      align="center"
      weight={isToday ? "bold" : "semiBold"}
      color={isToday ? "primaryText" : "text"}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {label}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  labels: { paddingLeft: HOUR_AXIS_WIDTH, paddingVertical: SPACE.sm },
  option: { flex: 1, minWidth: 0, borderRadius: RADIUS.input },
  selectedOption: {
    ...DASHED_BORDER,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
}));
