import { useState } from "react";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { TextField } from "../../../components/forms/TextField";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { Button } from "../../../components/ui/Button";
import { useAcademyNotes } from "../../../hooks/api/useAcademyNotes";
import { useRefusedEdits } from "../../../hooks/api/useQueuedEdits";
import { showSuccessToast } from "../../../state/toast";
import { enqueueEdit } from "../../../sync/editQueue";
import type { AcademyIdentity } from "../../../types/community";
import { NOTE_OPERATION_IDS } from "../../../utils/directory/notes";

interface NoteSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  academy: AcademyIdentity;
}

export function NoteSheet({ academy, isOpen, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const { query, findNote } = useAcademyNotes();
  const refusedEdit = useRefusedEdits(NOTE_OPERATION_IDS).find(
    ({ input }) => input.path.academyId === academy.id,
  );
  const [draftText, setDraftText] = useState<string | null>(null);
  const savedText = findNote(academy.id)?.text ?? "";
  const initialText = refusedEdit?.input.body.text ?? savedText;
  const text = draftText ?? initialText;

  function closeSheet() {
    setDraftText(null);
    onClose();
  }

  function enqueueNote(noteText: string) {
    const input = { path: { academyId: academy.id }, body: { text: noteText } };
    enqueueEdit({ operationId: "saveAcademyNote", input, label: academy.name }, refusedEdit?.id);
  }

  function saveNote() {
    if (refusedEdit || text.trim() !== savedText) enqueueNote(text.trim());
    closeSheet();
  }

  function deleteNote() {
    enqueueNote("");
    closeSheet();
    showSuccessToast(t("academyDetail.note.deleted"), {
      label: t("common.undo"),
      onPress: () => enqueueNote(savedText),
    });
  }

  return (
    <Sheet
      title={t("academyDetail.note.title")}
      isOpen={isOpen}
      isDirty={text !== initialText}
      onClose={closeSheet}
      action={
        savedText === ""
          ? undefined
          : { label: t("common.delete"), color: "dangerText", onPress: deleteNote }
      }
      footer={<Button label={t("common.save")} disabled={!query.data} onPress={saveNote} />}
    >
      {/* Typing before the saved note has loaded would overwrite it unseen. */}
      {query.data ? (
        <TextField
          multiline
          label={t("academyDetail.note.label", { name: academy.name })}
          placeholder={t("academyDetail.note.placeholder")}
          hint={t("academyDetail.note.hint")}
          maxLength={fieldLimits.saveAcademyNote.text}
          value={text}
          error={refusedEdit?.errorMessage}
          onChange={setDraftText}
        />
      ) : (
        <SectionFallback query={query} skeleton={<SkeletonBlock height={120} />} />
      )}
    </Sheet>
  );
}
