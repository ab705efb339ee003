import type { QueuedEdit } from "../../state/queuedEdits";
import type { Roster, RosterEntry, RosterEntryValues } from "../../types/roster";

export const ROSTER_OPERATION_IDS = [
  "addRosterEntries",
  "updateRosterEntry",
  "deleteRosterEntry",
] as const;

export type RosterEdit = QueuedEdit<(typeof ROSTER_OPERATION_IDS)[number]>;

const EMPTY_RECORD = { school: null, birthDate: null, contacts: [], note: null };

/** Code point order is dictionary order for Hangul, and matches the server's. */
function compareNames(first: RosterEntry, second: RosterEntry): number {
  if (first.name === second.name) return 0;
  return first.name < second.name ? -1 : 1;
}

function applyEdit(entriesById: Map<string, RosterEntry>, edit: RosterEdit): void {
  const hasPendingEdit = edit.status === "pending";
  switch (edit.operationId) {
    case "addRosterEntries":
      for (const values of edit.input.body.entries.filter(({ id }) => !entriesById.has(id))) {
        entriesById.set(values.id, {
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
        });
      }
      break;
    case "updateRosterEntry": {
      const entry = entriesById.get(edit.input.path.rosterEntryId);
      if (entry) entriesById.set(entry.id, { ...entry, ...edit.input.body, hasPendingEdit });
      break;
    }
    case "deleteRosterEntry":
      entriesById.delete(edit.input.path.rosterEntryId);
  }
}

export function applyRosterEdits(roster: Roster, edits: RosterEdit[]): Roster {
  if (edits.length === 0) return roster;
  const entriesById = new Map(roster.entries.map((entry) => [entry.id, entry]));
  for (const edit of edits) applyEdit(entriesById, edit);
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
