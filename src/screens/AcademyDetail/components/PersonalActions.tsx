import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PendingTag } from "../../../components/edits/PendingTag";
import { RefusedEdits } from "../../../components/edits/RefusedEdits";
import { EnrollmentChildSheet } from "../../../components/family/EnrollmentChildSheet";
import { useEnrollmentChildSheet } from "../../../components/family/useEnrollmentChildSheet";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useAcademyNotes } from "../../../hooks/api/useAcademyNotes";
import type { Action } from "../../../hooks/useAction";
import { NOTE_OPERATION_IDS } from "../../../utils/directory/notes";
import { createEnrollmentDraft } from "../../../utils/family/enrollmentDraft";

export interface PersonalActionsProps {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
  onEditNote: Action;
}

/** What users keep for themselves: an enrollment in the household's records, and a private note. */
export function PersonalActions({ academy, course, onEditNote }: PersonalActionsProps) {
  const { t } = useTranslation();
  const { canEnroll, chooseChild, sheet } = useEnrollmentChildSheet();
  const note = useAcademyNotes().findNote(academy.id);

  return (
    <>
      <Card variant="list">
        {canEnroll && academy.status === "open" && (
          <ListRow
            leading={<IconTile icon="person-add" tone="success" size={40} />}
            title={t("academyDetail.enrollment.title")}
            caption={t("academyDetail.enrollment.caption")}
            onPress={() => chooseChild(createEnrollmentDraft(academy, course))}
          />
        )}
        <ListRow
          leading={<IconTile icon="create" tone="warning" size={40} />}
          title={t("academyDetail.note.title")}
          caption={note?.text ?? t("academyDetail.note.caption")}
          maxCaptionLineCount={4}
          tags={note?.hasPendingEdit && <PendingTag />}
          onPress={onEditNote}
        />
      </Card>
      <RefusedEdits
        operationIds={NOTE_OPERATION_IDS}
        getReopenAction={({ input }) =>
          input.path.academyId === academy.id ? onEditNote : undefined
        }
      />
      {sheet.record && <EnrollmentChildSheet draft={sheet.record} {...sheet.props} />}
    </>
  );
}
