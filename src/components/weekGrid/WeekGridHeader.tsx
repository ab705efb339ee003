import { useTranslation } from "react-i18next";
import { DASHED_BORDER, MAX_COMPACT_FONT_SCALE, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { HOUR_AXIS_WIDTH, type GridDay } from "./types";

interface WeekGridHeaderProps {
  days: GridDay[];
  /** Given when the grid shows one day. */
  selectedWeekday?: number;
  /** Makes the labels controls. */
  onSelect?: (weekday: number) => void;
  /** Given when the grid can return from one day to the week. */
  onSelectWeek?: () => void;
}

export function WeekGridHeader({
  days,
  selectedWeekday,
  onSelect,
  onSelectWeek,
}: WeekGridHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!onSelect) {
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
  const isWeekShown = selectedWeekday === undefined;
  return (
    <Row role="radiogroup" style={isWeekShown && styles.weekOptions}>
      {!isWeekShown && onSelectWeek && (
        <Touchable role="radio" aria-checked={false} onPress={onSelectWeek} style={styles.option}>
          <DayLabel label={t("planner.week.allDays")} />
        </Touchable>
      )}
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

function DayLabel({ label, isToday }: Omit<GridDay, "weekday">) {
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
  weekOptions: { paddingLeft: HOUR_AXIS_WIDTH },
  option: { flex: 1, minWidth: 0, borderRadius: RADIUS.input },
  selectedOption: {
    ...DASHED_BORDER,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
}));
