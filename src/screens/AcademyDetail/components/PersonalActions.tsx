import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PendingTag } from "../../../components/edits/PendingTag";
import { RefusedEdits } from "../../../components/edits/RefusedEdits";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useAcademyNotes } from "../../../hooks/api/useAcademyNotes";
import type { Action } from "../../../hooks/useAction";
import { useRequireSignIn } from "../../../hooks/useRequireSignIn";
import { useSheet } from "../../../hooks/useSheet";
import { useSession } from "../../../state/session";
import { showErrorToast } from "../../../state/toast";
import { NOTE_OPERATION_IDS } from "../../../utils/directory/notes";
import { EnrollmentChildSheet } from "./EnrollmentChildSheet";

export interface PersonalActionsProps {
  academy: Schemas["Academy"];
  course: Schemas["Course"] | null;
  onEditNote: Action;
}

/** What users keep for themselves: an enrollment in the household's records, and a private note. */
export function PersonalActions({ academy, course, onEditNote }: PersonalActionsProps) {
  const { t } = useTranslation();
  const session = useSession();
  const requireSignIn = useRequireSignIn();
  const childSheet = useSheet();
  const note = useAcademyNotes().findNote(academy.id);
  const canEnroll = academy.status === "open" && session?.role !== "student";

  async function chooseChild() {
    const role = (await requireSignIn())?.role;
    if (role === "student") showErrorToast(t("academyDetail.enrollment.parentsOnly"));
    else if (role) childSheet.open();
  }

  return (
    <>
      <Card variant="list">
        {canEnroll && (
          <ListRow
            leading={<IconTile icon="person-add" tone="success" size={40} />}
            title={t("academyDetail.enrollment.title")}
            caption={t("academyDetail.enrollment.caption")}
            onPress={chooseChild}
          />
        )}
        <ListRow
          leading={<IconTile icon="create" tone="warning" size={40} />}
          title={t("academyDetail.note.title")}
          caption={note?.text ?? t("academyDetail.note.caption")}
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
      <EnrollmentChildSheet academy={academy} course={course} {...childSheet.props} />
    </>
  );
}
