import { useShallow } from "zustand/react/shallow";
import {
  useQueuedEditsStore,
  type QueuedEdit,
  type QueuedOperationId,
} from "../../state/queuedEdits";
import { useSession } from "../../state/session";

export type RefusedEdit<Id extends QueuedOperationId> = QueuedEdit<Id> & { errorMessage: string };

function useAccountEdits(): QueuedEdit[] {
  const userId = useSession()?.userId;
  return useQueuedEditsStore(
    useShallow(({ edits }) => edits.filter((edit) => edit.userId === userId)),
  );
}

function filterByOperation<Id extends QueuedOperationId>(
  edits: { operationId: QueuedOperationId }[],
  operationIds: readonly Id[],
): QueuedEdit<Id>[] {
  return edits.filter((edit): edit is QueuedEdit<Id> =>
    operationIds.some((operationId) => operationId === edit.operationId),
  );
}

/**
 * The edits to overlay on a query's data, oldest first: the pending ones, and those that the server
 * applied after `dataUpdatedAt`. After a lost response the data already holds a pending edit, so an
 * overlay must replace records by id. The array keeps its identity until its edits change.
 */
export function useQueuedEdits<Id extends QueuedOperationId>(
  operationIds: readonly Id[],
  dataUpdatedAt: number,
): QueuedEdit<Id>[] {
  const userId = useSession()?.userId;
  const isOverlaid = (edit: QueuedEdit) =>
    edit.userId === userId &&
    (edit.status === "pending" || (edit.status === "applied" && edit.appliedAt >= dataUpdatedAt));
  return useQueuedEditsStore(
    useShallow(({ edits }) => filterByOperation(edits.filter(isOverlaid), operationIds)),
  );
}

export function useRefusedEdits<Id extends QueuedOperationId>(
  operationIds: readonly Id[],
): RefusedEdit<Id>[] {
  return filterByOperation(useAccountEdits(), operationIds).filter(
    (edit): edit is RefusedEdit<Id> => edit.status === "refused",
  );
}

/** The number of pending and refused edits, which signing out would lose. */
export function useUnsavedEditCount(): number {
  return useAccountEdits().filter((edit) => edit.status !== "applied").length;
}
