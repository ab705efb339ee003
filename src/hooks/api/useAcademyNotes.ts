import { useQuery } from "@tanstack/react-query";
import { listAcademyNotes } from "../../api/academyNotes";
import { useAccountKey } from "../../cache/queryKeys";
import { useSession } from "../../state/session";
import { applyNoteEdits, NOTE_OPERATION_IDS } from "../../utils/directory/notes";
import { useQueuedEdits } from "./useQueuedEdits";

/** `notes` includes queued edits, and is empty for a guest. */
export function useAcademyNotes() {
  const query = useQuery({
    queryKey: useAccountKey("academyNotes"),
    queryFn: ({ signal }) => listAcademyNotes({ signal }),
    enabled: useSession() !== null,
    meta: { isCachedOffline: true },
  });
  const edits = useQueuedEdits(NOTE_OPERATION_IDS, query.dataUpdatedAt);
  const notes = applyNoteEdits(query.data?.items ?? [], edits);
  const findNote = (academyId: string) => notes.find((note) => note.academyId === academyId);
  return { query, notes, findNote };
}
