import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";

const LATEST_END = "23:55";

const parseTime = (time: string) => parseISO(`2023-01-01T${time}`);

/** Returns the end (HH:mm) that keeps the duration of a valid range that now starts at `newStart`. */
export function shiftEndTime({ start, end }: { start: string; end: string }, newStart: string) {
  if (end <= start) return end;
  const minuteCount = differenceInMinutes(parseTime(end), parseTime(start));
  const newEnd = addMinutes(parseTime(newStart), minuteCount);
  return format(min([newEnd, parseTime(LATEST_END)]), "HH:mm");
}
