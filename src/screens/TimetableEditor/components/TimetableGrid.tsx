import type { Schemas } from "../../../api/types";
import { WeekGrid } from "../../../components/weekGrid/WeekGrid";
import { MONDAY_TO_SUNDAY, formatWeekday } from "../../../utils/dates";
import { formatSlots, type ClassSlot } from "../../../utils/listing/classSchedules";
import { createHourSlot } from "../../../utils/listing/timetableLayout";
import { getClassTone } from "../getClassTone";

const SUNDAY = 0;

interface TimetableGridProps {
  classes: Schemas["TimetableClass"][];
  onClassPress: (timetableClass: Schemas["TimetableClass"]) => void;
  onCellPress: (slot: ClassSlot) => void;
}

export function TimetableGrid({ classes, onClassPress, onCellPress }: TimetableGridProps) {
  const blocks = classes.flatMap((timetableClass, index) =>
    timetableClass.slots.map((slot) => ({
      ...slot,
      title: timetableClass.name,
      description: `${timetableClass.name}, ${formatSlots([slot])}`,
      tone: getClassTone(index),
      onPress: () => onClassPress(timetableClass),
    })),
  );
  const hasSundaySlot = blocks.some(({ weekday }) => weekday === SUNDAY);
  const days = MONDAY_TO_SUNDAY.filter((weekday) => weekday !== SUNDAY || hasSundaySlot).map(
    (weekday) => ({ weekday, label: formatWeekday(weekday) }),
  );

  return (
    <WeekGrid
      days={days}
      blocks={blocks}
      onHourPress={(weekday, hour) => onCellPress(createHourSlot(weekday, hour))}
    />
  );
}
