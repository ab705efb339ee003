import type { StatusChange } from "./schemas.ts";

export interface StatusHistory {
  enrolledOn: string;
  /** Oldest first. */
  statusChanges: StatusChange[];
}

/** The rule of matchActiveOn, for an entry that is already loaded. */
export function isActiveOn({ enrolledOn, statusChanges }: StatusHistory, date: string): boolean {
  const status = statusChanges.findLast(({ fromDate }) => fromDate <= date)?.status ?? "active";
  return enrolledOn <= date && status === "active";
}
