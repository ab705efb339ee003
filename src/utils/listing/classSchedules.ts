import type { Schemas } from "../../api/types";
import { formatWeekday, MONDAY_TO_SUNDAY } from "../dates";

export type ClassSlot = Schemas["TimetableClass"]["slots"][number];

/** The slots of one class that share their times, such as Monday and Wednesday 16:00 to 18:00. */
export interface ClassSchedule {
  weekdays: number[];
  start: string;
  end: string;
}

export function groupSlots(slots: ClassSlot[]): ClassSchedule[] {
  const schedules: ClassSchedule[] = [];
  const orderedSlots = MONDAY_TO_SUNDAY.flatMap((day) =>
    slots.filter(({ weekday }) => weekday === day),
  );
  for (const { weekday, start, end } of orderedSlots) {
    const schedule = schedules.find((other) => other.start === start && other.end === end);
    if (schedule) schedule.weekdays.push(weekday);
    else schedules.push({ weekdays: [weekday], start, end });
  }
  return schedules;
}

export function expandSchedules(schedules: ClassSchedule[]): ClassSlot[] {
  return schedules.flatMap(({ weekdays, start, end }) =>
    weekdays.map((weekday) => ({ weekday, start, end })),
  );
}

export function hasOverlap(first: ClassSchedule, second: ClassSchedule): boolean {
  const sharesWeekday = first.weekdays.some((weekday) => second.weekdays.includes(weekday));
  return sharesWeekday && first.start < second.end && second.start < first.end;
}

/** Returns one line for each schedule, such as "월·수 16:00–18:00". */
export function formatSlots(slots: ClassSlot[]): string {
  return groupSlots(slots)
    .map(({ weekdays, start, end }) => `${weekdays.map(formatWeekday).join("·")} ${start}–${end}`)
    .join("\n");
}
