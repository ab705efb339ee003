import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { callApi } from "../api/client";
import { getErrorMessage, hasErrorCode, isRetryableError } from "../api/errors";
import { QUERIES_BY_EDIT } from "../cache/queriesByEdit";
import { invalidateQueries } from "../cache/queryClient";
import { guardCurrentTap } from "../state/doubleTapGuard";
import {
  appendEdit,
  discardEdit,
  removeEdits,
  setEditState,
  useQueuedEditsStore,
  type EditRequest,
  type QueuedEdit,
  type QueuedOperationId,
} from "../state/queuedEdits";
import { getValidSession, useSessionStore } from "../state/session";
import { reportError } from "../state/toast";
import { subscribeToSyncTriggers } from "./subscribeToSyncTriggers";

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** After this many retries a 500 counts as a refusal, so that one edit cannot block the rest. */
const MAX_INTERNAL_ERROR_RETRY_COUNT = 5;
/** An applied edit stays this long, as an overlay for cached data that predates it. */
const APPLIED_EDIT_RETENTION_MS = 24 * 60 * 60 * 1000;

let isFlushing = false;
let retryCount = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Stores an edit and sends it after the earlier ones. `replacedEditId` is a refused edit that it corrects. */
export function enqueueEdit(request: EditRequest, replacedEditId?: string): void {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error(`Cannot enqueue ${request.operationId} without a session`);

  guardCurrentTap();
  appendEdit({ ...request, id: randomUUID(), userId: session.userId, status: "pending" });
  if (replacedEditId) discardEdit(replacedEditId);
  void flushEdits();
}

/** Sends a refused edit again, unchanged. */
export function retryEdit(editId: string): void {
  guardCurrentTap();
  setEditState(editId, { status: "pending" });
  void flushEdits();
}

/** Sends pending edits now, and on each reconnect, resume and sign-in. Returns the stop function. */
export function startEditQueue(): () => void {
  const unsubscribe = subscribeToSyncTriggers(() => void flushEdits());
  void flushEdits();

  return function stopEditQueue() {
    unsubscribe();
    clearTimeout(retryTimer);
    retryCount = 0;
  };
}

function findSendableEdit(): QueuedEdit | undefined {
  if (!onlineManager.isOnline()) return undefined;
  const userId = getValidSession()?.userId;
  const { edits } = useQueuedEditsStore.getState();
  return edits.find((edit) => edit.userId === userId && edit.status === "pending");
}

async function flushEdits(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  clearTimeout(retryTimer);

  for (let edit = findSendableEdit(); edit; edit = findSendableEdit()) {
    try {
      await sendEdit(edit, edit.id);
      markEditApplied(edit);
    } catch (error) {
      if (shouldRetry(error)) {
        scheduleRetry();
        break;
      }
      markEditRefused(edit, error);
    }
    retryCount = 0;
  }
  isFlushing = false;
}

async function sendEdit<Id extends QueuedOperationId>(
  request: EditRequest<Id>,
  idempotencyKey: string,
) {
  await callApi(request.operationId, request.input, { idempotencyKey });
}

function markEditApplied({ id, operationId }: QueuedEdit): void {
  const now = Date.now();
  setEditState(id, { status: "applied", appliedAt: now });
  removeEdits(
    (edit) => edit.status === "applied" && now - edit.appliedAt > APPLIED_EDIT_RETENTION_MS,
  );
  void invalidateQueries(QUERIES_BY_EDIT[operationId]);
}

function markEditRefused({ id, operationId }: QueuedEdit, error: unknown): void {
  setEditState(id, { status: "refused", errorMessage: getErrorMessage(error) });
  reportError(error);
  // A refusal often means that the record changed on the server.
  void invalidateQueries(QUERIES_BY_EDIT[operationId]);
}

function shouldRetry(error: unknown): boolean {
  if (hasErrorCode(error, "internalError")) return retryCount < MAX_INTERNAL_ERROR_RETRY_COUNT;
  return isRetryableError(error);
}

function scheduleRetry(): void {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  retryCount += 1;
  retryTimer = setTimeout(() => void flushEdits(), delayMs);
}
