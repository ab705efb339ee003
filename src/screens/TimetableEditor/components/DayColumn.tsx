import { View } from "react-native";
import type { Schemas } from "../../../api/types";
import { Touchable } from "../../../components/ui/Touchable";
import { createStylesHook } from "../../../hooks/createStylesHook";
import type { ClassSlot } from "../../../utils/listing/classSchedules";
import {
  assignColumns,
  convertToHours,
  createHourSlot,
} from "../../../utils/listing/timetableLayout";
import { getClassTone } from "../getClassTone";
import { SlotBlock } from "./SlotBlock";

export const HOUR_HEIGHT = 46;
const MAX_LABELED_COLUMN_COUNT = 2;

export interface DayColumnProps {
  weekday: number;
  hours: number[];
  /** Whether this day fills the grid. */
  isExpanded: boolean;
  onExpand: () => void;
  classes: Schemas["TimetableClass"][];
  onClassPress: (timetableClass: Schemas["TimetableClass"]) => void;
  onCellPress: (slot: ClassSlot) => void;
}

export function DayColumn({
  weekday,
  hours,
  isExpanded,
  onExpand,
  classes,
  onClassPress,
  onCellPress,
}: DayColumnProps) {
  const styles = useStyles();
  const [firstHour = 0] = hours;
  const slots = classes.flatMap((timetableClass, classIndex) =>
    timetableClass.slots
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => ({ ...slot, timetableClass, tone: getClassTone(classIndex) })),
  );

  return (
    <View style={styles.column}>
      {hours.map((hour) => (
        <Touchable
          key={hour}
          onPress={() => onCellPress(createHourSlot(weekday, hour))}
          style={styles.cell}
        />
      ))}
      {assignColumns(slots).map(({ slot, columnIndex, columnCount }) => {
        const { timetableClass, start, end } = slot;
        const label = isExpanded ? `${timetableClass.name}\n${start}–${end}` : timetableClass.name;
        const isNarrow = !isExpanded && columnCount > MAX_LABELED_COLUMN_COUNT;
        return (
          <SlotBlock
            key={`${timetableClass.id} ${start}`}
            label={isNarrow ? null : label}
            tone={slot.tone}
            frame={{
              top: (convertToHours(start) - firstHour) * HOUR_HEIGHT,
              height: (convertToHours(end) - convertToHours(start)) * HOUR_HEIGHT,
              left: `${(100 * columnIndex) / columnCount}%`,
              width: `${100 / columnCount}%`,
            }}
            onPress={isNarrow ? onExpand : () => onClassPress(timetableClass)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.neutralSoft },
  cell: { height: HOUR_HEIGHT, minWidth: 0, borderTopWidth: 1, borderTopColor: colors.neutralSoft },
}));
