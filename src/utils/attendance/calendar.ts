import type { Schemas } from "../../api/types";
import type { Presence } from "./presence";

export interface DayRecords {
  date: string;
  presence: Presence;
  events: Schemas["AttendanceEvent"][];
}

/** A month lists only the days with a class or a visit, so any other date has no class. */
export function getDayRecords({ days }: Schemas["AttendanceMonth"], date: string): DayRecords {
  const day = days.find((candidate) => candidate.date === date);
  if (!day) return { date, presence: "noClass", events: [] };
  const { status, events } = day;
  const hasVisit = status === "present" || status === "extraVisit";
  return { date, events, presence: hasVisit ? (events.at(-1)?.kind ?? "in") : status };
}
