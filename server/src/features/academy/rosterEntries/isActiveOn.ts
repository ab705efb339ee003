import type { StatusChange } from "./schemas.ts";

interface StatusHistory {
  enrolledOn: string;
  /** Oldest first. */
  statusChanges: StatusChange[];
}

/** The rule of selectStatusOn, for an entry that is already loaded. */
export function getStatusOn({ statusChanges }: StatusHistory, date: string) {
  return statusChanges.findLast(({ fromDate }) => fromDate <= date)?.status ?? "active";
}

/** The rule of matchActiveOn, for an entry that is already loaded. */
export function isActiveOn(history: StatusHistory, date: string): boolean {
  return history.enrolledOn <= date && getStatusOn(history, date) === "active";
}
