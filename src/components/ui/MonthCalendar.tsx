import { getDay } from "date-fns/getDay";
import { getWeeksInMonth } from "date-fns/getWeeksInMonth";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DASHED_BORDER, MAX_COMPACT_FONT_SCALE, RADIUS } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useToday } from "../../hooks/time/useToday";
import { formatDate, formatWeekday, shiftDate, WEEKDAYS } from "../../utils/dates";
import { Column, Row } from "./Flex";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface MonthCalendarProps {
  /** YYYY-MM. */
  month: string;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  maxDate?: string;
  /** Returns the mark under a day's number, and its meaning for screen readers. */
  getDayMark?: (date: string) => { element: ReactNode; label: string };
}

export function MonthCalendar({
  month,
  selectedDate,
  onSelectDate,
  maxDate,
  getDayMark,
}: MonthCalendarProps) {
  const styles = useStyles();
  const today = useToday();
  const firstDay = parseISO(month);
  const weeks = Array.from({ length: getWeeksInMonth(firstDay) }, (_, weekIndex) =>
    WEEKDAYS.map((weekday) => shiftDate(`${month}-01`, weekIndex * 7 + weekday - getDay(firstDay))),
  );

  function renderDay(date: string) {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    const isEmphasized = isSelected || date === today;
    const mark = getDayMark?.(date);
    return (
      <Touchable
        key={date}
        aria-label={[formatDate(date, "monthDayWeekday"), mark?.label].filter(Boolean).join(", ")}
        disabled={maxDate !== undefined && date > maxDate}
        onPress={() => onSelectDate(date)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <Text
          variant="secondary"
          weight={isEmphasized ? "bold" : "regular"}
          color={isEmphasized ? "primaryText" : "text"}
          isTabular
        >
          {Number(date.slice(8))}
        </Text>
        {mark?.element}
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <Row aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text
              variant="tag"
              color={weekday === 0 ? "dangerText" : "textMuted"}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatWeekday(weekday)}
            </Text>
          </View>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} align="stretch">
          {dates.map(renderDay)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    ...DASHED_BORDER,
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    borderRadius: RADIUS.input,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
