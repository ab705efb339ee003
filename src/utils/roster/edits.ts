import type { RequestBody } from "../../api/types";
import type { QueuedEdit } from "../../state/queuedEdits";
import type { Roster, RosterEntry, RosterEntryValues } from "../../types/roster";
import { getSeoulDate } from "../dates";
import { applyClassChange, applyStatusChange } from "./datedChanges";

export const ROSTER_OPERATION_IDS = [
  "addRosterEntries",
  "updateRosterEntry",
  "changeRosterStatus",
  "changeRosterClasses",
  "deleteRosterEntry",
] as const;

export type RosterEdit = QueuedEdit<(typeof ROSTER_OPERATION_IDS)[number]>;

type AddedEntryValues = RequestBody<"addRosterEntries">["entries"][number];

const EMPTY_RECORD = { school: null, birthDate: null, contacts: [], note: null };

/** Code point order is dictionary order for Hangul, and matches the server's. */
function compareNames(first: RosterEntry, second: RosterEntry): number {
  if (first.name === second.name) return 0;
  return first.name < second.name ? -1 : 1;
}

function createAddedEntry(values: AddedEntryValues, hasPendingEdit: boolean): RosterEntry {
  return {
    ...EMPTY_RECORD,
    ...values,
    needsGradeConfirmation: false,
    statusChanges: [],
    upcomingClassChanges: [],
    isLinked: false,
    lastReminderAt: null,
    invoices: [],
    hasPendingEdit,
    isLocalOnly: hasPendingEdit,
  };
}

function applyEdit(entriesById: Map<string, RosterEntry>, edit: RosterEdit, today: string): void {
  const hasPendingEdit = edit.status === "pending";
  function updateEntry(id: string, getNextEntry: (entry: RosterEntry) => RosterEntry) {
    const entry = entriesById.get(id);
    if (entry) entriesById.set(id, { ...getNextEntry(entry), hasPendingEdit });
  }

  switch (edit.operationId) {
    case "addRosterEntries":
      for (const values of edit.input.body.entries.filter(({ id }) => !entriesById.has(id))) {
        entriesById.set(values.id, createAddedEntry(values, hasPendingEdit));
      }
      break;
    case "updateRosterEntry":
      updateEntry(edit.input.path.rosterEntryId, (entry) => ({
        ...entry,
        ...edit.input.body,
        needsGradeConfirmation: entry.needsGradeConfirmation && edit.input.body.grade === undefined,
      }));
      break;
    case "changeRosterStatus":
      updateEntry(edit.input.path.rosterEntryId, (entry) =>
        applyStatusChange(entry, edit.input.body, today),
      );
      break;
    case "changeRosterClasses":
      for (const id of edit.input.body.rosterEntryIds) {
        updateEntry(id, (entry) => applyClassChange(entry, edit.input.body, today));
      }
      break;
    case "deleteRosterEntry":
      entriesById.delete(edit.input.path.rosterEntryId);
  }
}

export function applyRosterEdits(roster: Roster, edits: RosterEdit[]): Roster {
  if (edits.length === 0) return roster;
  const entriesById = new Map(roster.entries.map((entry) => [entry.id, entry]));
  for (const edit of edits) applyEdit(entriesById, edit, getSeoulDate());
  return { ...roster, entries: [...entriesById.values()].sort(compareNames) };
}

export function getRosterEntryValues(entry: RosterEntryValues): RosterEntryValues {
  const { school, birthDate, contacts, note } = entry;
  const record = { school, birthDate, contacts, note };
  const { name, grade, status, enrolledOn, paymentDay, amountKRW, classIds } = entry;
  return { ...record, name, grade, status, enrolledOn, paymentDay, amountKRW, classIds };
}

/** A student who enrolls on `today` (YYYY-MM-DD) pays on that day of each month. */
export function createRosterEntryValues(today: string): RosterEntryValues {
  return {
    ...EMPTY_RECORD,
    name: "",
    grade: null,
    status: "active",
    enrolledOn: today,
    paymentDay: Number(today.slice(-2)),
    amountKRW: null,
    classIds: [],
  };
}
