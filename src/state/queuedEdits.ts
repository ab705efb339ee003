import type { RequestInput } from "../api/types";
import { createPersistedStore } from "./createPersistedStore";
import { migrateFeeEdit } from "./migrateFeeEdits";

/** The writes that can wait for a connection. */
export type QueuedOperationId =
  | "addFavorite"
  | "addRosterEntries"
  | "changeRosterClasses"
  | "changeRosterStatus"
  | "createChild"
  | "createEnrollment"
  | "deleteAssessment"
  | "deleteChild"
  | "deleteEnrollment"
  | "deleteFeeChange"
  | "deleteOneTimeCost"
  | "deleteRosterEntry"
  | "markMonthPaid"
  | "removeFavorite"
  | "saveAcademyNote"
  | "saveAssessment"
  | "saveComparison"
  | "saveFeeChange"
  | "saveOneTimeCost"
  | "signOut"
  | "unmarkMonthPaid"
  | "updateAcademy"
  | "updateAssessment"
  | "updateChild"
  | "updateEnrollment"
  | "updateInquiry"
  | "updateRollCall"
  | "updateRosterEntry";

/** A write of the API. A check of `operationId` narrows `input`. */
export type EditRequest<Id extends QueuedOperationId = QueuedOperationId> = {
  [Key in Id]: {
    operationId: Key;
    input: RequestInput<Key>;
    /** Names the record for the user if the server refuses the edit. */
    label: string;
  };
}[Id];

type EditState =
  | { status: "pending" }
  | { status: "applied"; appliedAt: number }
  | { status: "refused"; errorMessage: string };

export type QueuedEdit<Id extends QueuedOperationId = QueuedOperationId> = EditRequest<Id> &
  EditState & {
    /** Also the request's idempotency key. */
    id: string;
    userId: string;
  };

function migrateEdits({ edits }: { edits: { operationId: string }[] }): { edits: QueuedEdit[] } {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-type-assertion -- The migration returns each operation's current input.
  return { edits: edits.map(migrateFeeEdit) as QueuedEdit[] };
}

/** The edits of every account on this phone, oldest first. */
export const useQueuedEditsStore = createPersistedStore<{ edits: QueuedEdit[] }>(
  { name: "queuedEdits", version: 2, migrate: migrateEdits },
  { edits: [] },
);

export function appendEdit(edit: QueuedEdit): void {
  useQueuedEditsStore.setState(({ edits }) => ({ edits: [...edits, edit] }));
}

export function setEditState(editId: string, state: EditState): void {
  useQueuedEditsStore.setState(({ edits }) => ({
    // A spread would give a union of every operation and state, which exceeds the compiler's limit.
    edits: edits.map((edit) => (edit.id === editId ? Object.assign({}, edit, state) : edit)),
  }));
}

export function removeEdits(shouldRemove: (edit: QueuedEdit) => boolean): void {
  useQueuedEditsStore.setState(({ edits }) => ({
    edits: edits.filter((edit) => !shouldRemove(edit)),
  }));
}

export function discardEdit(editId: string): void {
  removeEdits((edit) => edit.id === editId);
}

/** For sign-out and account deletion. An expired session keeps its edits. */
export function clearQueuedEdits(userId: string): void {
  removeEdits((edit) => edit.userId === userId);
}
