import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { MINUTES_PER_HOUR } from "../directory/courses";
import type { ClassSlot } from "./classSchedules";

const DEFAULT_START_HOUR = 14;
const DEFAULT_END_HOUR = 21;
const MIN_HOUR_HEIGHT = 52;
const MAX_HOUR_HEIGHT = 2 * MIN_TOUCH_SIZE;

/** Returns 16.5 for "16:30". */
export function convertToHours(time: string): number {
  return Number(time.slice(0, 2)) + Number(time.slice(3)) / MINUTES_PER_HOUR;
}

export function createHourSlot(weekday: number, hour: number): ClassSlot {
  const formatHour = (value: number) => `${String(value).padStart(2, "0")}:00`;
  return { weekday, start: formatHour(hour), end: hour === 23 ? "23:55" : formatHour(hour + 1) };
}

/** The usual after-school hours, extended to cover every slot. */
export function listGridHours(slots: ClassSlot[]): number[] {
  const starts = slots.map(({ start }) => Math.floor(convertToHours(start)));
  const ends = slots.map(({ end }) => Math.ceil(convertToHours(end)));
  const startHour = Math.min(DEFAULT_START_HOUR, ...starts);
  const endHour = Math.max(DEFAULT_END_HOUR, ...ends);
  return Array.from({ length: endHour - startHour }, (_, index) => startHour + index);
}

/** The height of an hour that makes the shortest slot a touch target, for 30 minutes or more. */
export function calculateHourHeight(slots: ClassSlot[]): number {
  const heights = slots.map(
    ({ start, end }) => MIN_TOUCH_SIZE / (convertToHours(end) - convertToHours(start)),
  );
  return Math.min(MAX_HOUR_HEIGHT, Math.ceil(Math.max(MIN_HOUR_HEIGHT, ...heights)));
}

/** Groups slots that overlap directly or through other slots, each group in order of start. */
function groupOverlappingSlots<Slot extends ClassSlot>(slots: Slot[]): Slot[][] {
  const groups: Slot[][] = [];
  for (const slot of [...slots].sort((first, second) => first.start.localeCompare(second.start))) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ end }) => slot.start < end)) lastGroup.push(slot);
    else groups.push([slot]);
  }
  return groups;
}

/** Puts the overlapping slots of one day side by side, in the fewest columns. */
export function assignColumns<Slot extends ClassSlot>(slots: Slot[]) {
  return groupOverlappingSlots(slots).flatMap((group) => {
    const columnEnds: string[] = [];
    const assignments = group.map((slot) => {
      const freeIndex = columnEnds.findIndex((end) => end <= slot.start);
      const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
      columnEnds[columnIndex] = slot.end;
      return { slot, columnIndex };
    });
    return assignments.map((assignment) => ({ ...assignment, columnCount: columnEnds.length }));
  });
}
