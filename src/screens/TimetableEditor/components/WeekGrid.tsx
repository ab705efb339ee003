import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { Touchable } from "../../../components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, SPACE } from "../../../constants/theme";
import { formatWeekday, MONDAY_TO_SUNDAY } from "../../../utils/dates";
import { listGridHours } from "../../../utils/listing/timetableLayout";
import { DayColumn, HOUR_HEIGHT, type DayColumnProps } from "./DayColumn";

const SUNDAY = 0;
const HOUR_LABEL_WIDTH = 24;

type WeekGridProps = Pick<DayColumnProps, "classes" | "onClassPress" | "onCellPress">;

/** Pressing a weekday shows only that day, which makes simultaneous classes readable. */
export function WeekGrid(props: WeekGridProps) {
  const { t } = useTranslation();
  const [selectedWeekday, setSelectedWeekday] = useState<number | null>(null);
  const slots = props.classes.flatMap((timetableClass) => timetableClass.slots);
  const hours = listGridHours(slots);
  const hasSundaySlot = slots.some(({ weekday }) => weekday === SUNDAY);
  const weekdays = MONDAY_TO_SUNDAY.filter((weekday) =>
    selectedWeekday === null ? weekday !== SUNDAY || hasSundaySlot : weekday === selectedWeekday,
  );

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        {selectedWeekday === null ? (
          weekdays.map((weekday) => (
            <Touchable
              key={weekday}
              onPress={() => setSelectedWeekday(weekday)}
              style={styles.weekday}
            >
              <Text
                variant="caption"
                weight="semiBold"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {formatWeekday(weekday)}
              </Text>
            </Touchable>
          ))
        ) : (
          <>
            <Text variant="heading">
              {t("listing.timetable.day", { weekday: formatWeekday(selectedWeekday) })}
            </Text>
            <TextButton
              label={t("listing.timetable.showWeek")}
              onPress={() => setSelectedWeekday(null)}
            />
          </>
        )}
      </Row>
      {/* Screen readers get the same content and actions from the class list and the add button. */}
      <Row aria-hidden align="stretch">
        <Column>
          {hours.map((hour) => (
            <Text
              key={hour}
              variant="tag"
              color="textMuted"
              isTabular
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.hour}
            >
              {hour}
            </Text>
          ))}
        </Column>
        {weekdays.map((weekday) => (
          <DayColumn
            key={weekday}
            weekday={weekday}
            hours={hours}
            isExpanded={selectedWeekday !== null}
            onExpand={() => setSelectedWeekday(weekday)}
            {...props}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, paddingTop: 0 },
  header: { paddingLeft: HOUR_LABEL_WIDTH },
  weekday: { flex: 1, minWidth: 0 },
  hour: { width: HOUR_LABEL_WIDTH, height: HOUR_HEIGHT },
});
