import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { useContentWidth } from "../../hooks/useContentWidth";
import { formatTimeOfDay } from "../../utils/dates";
import {
  assignColumns,
  calculateHourHeight,
  listGridHours,
} from "../../utils/listing/timetableLayout";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { HOUR_AXIS_WIDTH, type GridBlock, type GridDay } from "./types";
import { WeekGridBlock } from "./WeekGridBlock";
import { WeekGridHeader } from "./WeekGridHeader";

/** The narrowest block that fits two Hangul syllables on a line. */
const MIN_BLOCK_WIDTH = 24;
const MAX_HEIGHT_RATIO = 0.7;
const HORIZONTAL_INSET = 2 * SPACE.lg + 2 * SPACE.sm + HOUR_AXIS_WIDTH;

interface WeekGridProps {
  days: GridDay[];
  blocks: GridBlock[];
  /** A shortcut on the empty hours, which screen readers skip. */
  onHourPress?: (weekday: number, hour: number) => void;
}

/**
 * A timetable as wide as the screen's content, under a fixed weekday header. When overlapping blocks
 * would be too narrow to label, it shows one day, which the header selects. When they are narrower
 * than a touch target, the header offers that view too.
 */
export function WeekGrid({ days, blocks, onHourPress }: WeekGridProps) {
  const styles = useStyles();
  const { width } = useContentWidth();
  const { height } = useWindowDimensions();
  const [selectedWeekday, setSelectedWeekday] = useState<number>();

  const columns = days.map((day) => ({
    ...day,
    assignments: assignColumns(blocks.filter(({ weekday }) => weekday === day.weekday)),
  }));
  const overlapCounts = columns.flatMap(({ assignments }) =>
    assignments.map(({ columnCount }) => columnCount),
  );
  const gridWidth = width - HORIZONTAL_INSET;
  const blockWidth = gridWidth / days.length / Math.max(1, ...overlapCounts);
  const canShowWeek = blockWidth >= MIN_BLOCK_WIDTH;
  const canSelectDay = blockWidth < MIN_TOUCH_SIZE;
  const isSingleDay = !canShowWeek || (canSelectDay && selectedWeekday !== undefined);
  const usedColumns = columns.filter(({ assignments }) => assignments.length > 0);
  const selectedColumn =
    columns.find(({ weekday }) => weekday === selectedWeekday) ??
    usedColumns.find(({ isToday }) => isToday) ??
    usedColumns.find(({ assignments }) => assignments.some(({ slot }) => slot.isFlagged)) ??
    usedColumns[0];
  const visibleColumns = columns.filter((column) => !isSingleDay || column === selectedColumn);
  const hours = listGridHours(
    blocks.filter((block) => visibleColumns.some(({ weekday }) => weekday === block.weekday)),
  );
  const hourHeight = calculateHourHeight(blocks);

  return (
    <Card style={styles.card}>
      <WeekGridHeader
        days={days}
        selectedWeekday={isSingleDay ? selectedColumn?.weekday : undefined}
        onSelect={canSelectDay ? setSelectedWeekday : undefined}
        onSelectWeek={canShowWeek ? () => setSelectedWeekday(undefined) : undefined}
      />
      <ScrollView nestedScrollEnabled style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
        <View style={styles.body}>
          {hours.map((hour) => (
            <Row key={hour} aria-hidden align="flex-start" style={{ height: hourHeight }}>
              <Text
                variant="tag"
                weight="regular"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.hourLabel}
              >
                {formatTimeOfDay(`${String(hour).padStart(2, "0")}:00`, "hour")}
              </Text>
              <View style={styles.hourLine} />
            </Row>
          ))}
          <Row align="stretch" style={styles.columns}>
            {visibleColumns.map(({ weekday, assignments }) => (
              <Column key={weekday} fill>
                {onHourPress &&
                  hours.map((hour) => (
                    <Touchable
                      key={`hour ${hour}`}
                      aria-hidden
                      tabIndex={-1}
                      onPress={() => onHourPress(weekday, hour)}
                      style={[styles.hour, { height: hourHeight }]}
                    />
                  ))}
                {assignments.map(({ slot, ...position }, index) => (
                  <WeekGridBlock
                    key={index}
                    block={slot}
                    firstHour={Math.min(...hours)}
                    hourHeight={hourHeight}
                    dayWidth={gridWidth / visibleColumns.length}
                    {...position}
                  />
                ))}
              </Column>
            ))}
          </Row>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  body: { marginTop: SPACE.md },
  hour: { minWidth: 0 },
  hourLabel: { width: HOUR_AXIS_WIDTH, marginTop: -SPACE.sm, fontSize: 11 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.neutralSoft },
  columns: { position: "absolute", top: 0, bottom: 0, left: HOUR_AXIS_WIDTH, right: 0 },
}));
