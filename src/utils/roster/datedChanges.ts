import type { RequestBody, Schemas } from "../../api/types";
import type { RosterEntry } from "../../types/roster";
import { shiftDate } from "../dates";

type StatusChange = Schemas["RosterStatusChange"];
export type ClassChange = Omit<RequestBody<"changeRosterClasses">, "rosterEntryIds">;

/** `statusChanges` are oldest first. */
export function getStatusOn(statusChanges: StatusChange[], date: string): Schemas["RosterStatus"] {
  return statusChanges.filter(({ fromDate }) => fromDate <= date).at(-1)?.status ?? "active";
}

/** A change replaces every change from its date on. */
export function applyStatusChange(
  entry: RosterEntry,
  change: StatusChange,
  today: string,
): RosterEntry {
  const statusChanges = entry.statusChanges.filter(({ fromDate }) => fromDate < change.fromDate);
  const previousStatus = getStatusOn(statusChanges, shiftDate(change.fromDate, -1));
  if (change.status !== previousStatus) statusChanges.push(change);
  return { ...entry, statusChanges, status: getStatusOn(statusChanges, today) };
}

export function changeClassIds(
  classIds: string[],
  { addedClassIds, removedClassIds }: ClassChange,
) {
  return [
    ...new Set([...classIds.filter((id) => !removedClassIds.includes(id)), ...addedClassIds]),
  ];
}

/** For a past `date` it returns today's classes. */
export function getClassIdsOn({ classIds, upcomingClassChanges }: RosterEntry, date: string) {
  const ids = new Set(classIds);
  for (const { classId, kind, fromDate } of upcomingClassChanges) {
    if (fromDate > date) continue;
    if (kind === "added") ids.add(classId);
    else ids.delete(classId);
  }
  return [...ids];
}

/** A change replaces the later changes of the classes that it names. */
export function applyClassChange(
  entry: RosterEntry,
  change: ClassChange,
  today: string,
): RosterEntry {
  const { fromDate } = change;
  const namedIds = new Set([...change.removedClassIds, ...change.addedClassIds]);
  const upcomingClassChanges = entry.upcomingClassChanges.filter(
    (upcoming) => upcoming.fromDate < fromDate || !namedIds.has(upcoming.classId),
  );
  if (fromDate <= today) {
    return { ...entry, upcomingClassChanges, classIds: changeClassIds(entry.classIds, change) };
  }

  const previousIds = getClassIdsOn({ ...entry, upcomingClassChanges }, fromDate);
  for (const classId of namedIds) {
    const isAdded = change.addedClassIds.includes(classId);
    if (isAdded !== previousIds.includes(classId)) {
      upcomingClassChanges.push({ classId, fromDate, kind: isAdded ? "added" : "removed" });
    }
  }
  return { ...entry, upcomingClassChanges };
}
