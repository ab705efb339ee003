import type { Schemas } from "../../api/types";
import type { QueuedEdit } from "../../state/queuedEdits";

export const NOTE_OPERATION_IDS = ["saveAcademyNote"] as const;

export type AcademyNote = Schemas["AcademyNote"] & { hasPendingEdit?: boolean };

/** Returns the notes as they are after `edits`, last edited first. Empty text deletes a note. */
export function applyNoteEdits(
  savedNotes: AcademyNote[],
  edits: QueuedEdit<"saveAcademyNote">[],
): AcademyNote[] {
  let notes = savedNotes;
  for (const { input, label, status } of edits) {
    const { academyId } = input.path;
    const { text } = input.body;
    notes = notes.filter((note) => note.academyId !== academyId);
    if (text !== "") {
      notes.unshift({ academyId, academyName: label, text, hasPendingEdit: status === "pending" });
    }
  }
  return notes;
}
