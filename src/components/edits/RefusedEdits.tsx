import { useTranslation } from "react-i18next";
import { useRefusedEdits, type RefusedEdit } from "../../hooks/api/useQueuedEdits";
import type { Action } from "../../hooks/useAction";
import { showDialog } from "../../state/dialog";
import { discardEdit, type QueuedOperationId } from "../../state/queuedEdits";
import { retryEdit } from "../../sync/editQueue";
import { Card } from "../ui/Card";
import { Row } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { TextButton } from "../ui/TextButton";

interface RefusedEditsProps<Id extends QueuedOperationId> {
  operationIds: readonly Id[];
  /** Returns the action that opens the edit's form with its input, if the edit has a form. */
  getReopenAction?: (edit: NoInfer<RefusedEdit<Id>>) => Action | undefined;
}

/** A card for each edit that the server refused, with the server's message. */
export function RefusedEdits<Id extends QueuedOperationId>({
  operationIds,
  getReopenAction,
}: RefusedEditsProps<Id>) {
  const { t } = useTranslation();
  const edits = useRefusedEdits(operationIds);

  async function confirmAndDiscard(editId: string) {
    const isConfirmed = await showDialog({
      title: t("editQueue.discardTitle"),
      message: t("forms.discardMessage"),
      confirmLabel: t("editQueue.discard"),
      isDestructive: true,
    });
    if (isConfirmed) discardEdit(editId);
  }

  return edits.map((edit) => {
    const reopenEdit = getReopenAction?.(edit);
    return (
      <Card key={edit.id} variant="list">
        <ListRow
          leading={<IconTile icon="alert-circle" tone="danger" />}
          title={t("editQueue.refusedTitle", { label: edit.label })}
          caption={edit.errorMessage}
        />
        <Row wrap gap="lg" justify="flex-end">
          <TextButton
            label={t("editQueue.discard")}
            color="dangerText"
            onPress={() => confirmAndDiscard(edit.id)}
          />
          <TextButton label={t("common.tryAgain")} onPress={() => retryEdit(edit.id)} />
          {reopenEdit && <TextButton label={t("editQueue.reopen")} onPress={reopenEdit} />}
        </Row>
      </Card>
    );
  });
}
