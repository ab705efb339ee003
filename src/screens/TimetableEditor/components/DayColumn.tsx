import { View } from "react-native";
import type { Schemas } from "../../../api/types";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { RADIUS } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { useColors } from "../../../hooks/useColors";
import type { ClassSlot } from "../../../utils/classSchedules";
import { assignColumns, convertToHours, createHourSlot } from "../../../utils/timetableLayout";
import { getClassTone } from "../getClassTone";

export const HOUR_HEIGHT = 46;

export interface DayColumnProps {
  weekday: number;
  hours: number[];
  classes: Schemas["TimetableClass"][];
  onClassPress: (timetableClass: Schemas["TimetableClass"]) => void;
  onCellPress: (slot: ClassSlot) => void;
}

export function DayColumn({ weekday, hours, classes, onClassPress, onCellPress }: DayColumnProps) {
  const styles = useStyles();
  const colors = useColors();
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
      {assignColumns(slots).map(({ slot, columnIndex, columnCount }) => (
        <Touchable
          key={`${slot.timetableClass.id} ${slot.start}`}
          onPress={() => onClassPress(slot.timetableClass)}
          style={[
            styles.slot,
            {
              top: (convertToHours(slot.start) - firstHour) * HOUR_HEIGHT,
              height: (convertToHours(slot.end) - convertToHours(slot.start)) * HOUR_HEIGHT,
              left: `${(100 * columnIndex) / columnCount}%`,
              width: `${100 / columnCount}%`,
              backgroundColor: colors[`${slot.tone}Soft`],
            },
          ]}
        >
          <Text variant="tag" color={`${slot.tone}Text`}>
            {slot.timetableClass.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.neutralSoft },
  cell: { height: HOUR_HEIGHT, minWidth: 0, borderTopWidth: 1, borderTopColor: colors.neutralSoft },
  slot: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    justifyContent: "flex-start",
    overflow: "hidden",
    padding: 3,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: colors.surface,
  },
}));
