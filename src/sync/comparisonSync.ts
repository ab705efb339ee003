import { hashKey } from "@tanstack/react-query";
import { t } from "i18next";
import { getComparison } from "../api/account";
import { queryClient } from "../cache/queryClient";
import { createAcademyQuery } from "../cache/academyQuery";
import {
  MAX_COMPARED_ACADEMIES,
  migrateComparisonEntry,
  replaceComparisonEntries,
  useComparisonStore,
  type ComparisonEntry,
} from "../state/comparison";
import { clearComparisonConflict, useComparisonConflictStore } from "../state/comparisonConflict";
import { createPersistedStore } from "../state/createPersistedStore";
import { removeEdits, useQueuedEditsStore, type QueuedEdit } from "../state/queuedEdits";
import { useSessionStore } from "../state/session";
import { mergeEntries } from "../utils/comparison/entries";
import { enqueueEdit } from "./editQueue";

/** `userId` is the account whose comparison is on this phone, or null while it is a guest's. */
const ownerStore = createPersistedStore<{ userId: string | null }>(
  { name: "comparisonOwner", version: 1 },
  { userId: null },
);

/** The entries that last came from the server, which need not be sent back. */
let loadedEntries: ComparisonEntry[] | undefined;

function isComparisonEdit(edit: QueuedEdit, userId: string): edit is QueuedEdit<"saveComparison"> {
  return edit.userId === userId && edit.operationId === "saveComparison";
}

function findPendingEntries(userId: string): ComparisonEntry[] | undefined {
  const { edits } = useQueuedEditsStore.getState();
  const edit = edits.find((candidate) => isComparisonEdit(candidate, userId));
  return edit?.status === "pending"
    ? edit.input.body.entries.map(migrateComparisonEntry)
    : undefined;
}

/** Loads the academies that were added on another phone, before the Compare tab needs them. */
async function prefetchAddedAcademies(previousEntries: ComparisonEntry[]): Promise<void> {
  const previousIds = previousEntries.map((entry) => entry.academyId);
  const currentIds = useComparisonStore.getState().entries.map((entry) => entry.academyId);
  const addedIds = currentIds.filter((academyId) => !previousIds.includes(academyId));
  await Promise.all(addedIds.map((academyId) => queryClient.query(createAcademyQuery(academyId))));
}

/** Queues each change to an account's comparison. Returns the stop function. */
export function startSavingComparison(): () => void {
  return useComparisonStore.subscribe(({ entries }) => {
    const { userId } = ownerStore.getState();
    if (!userId || entries === loadedEntries) return;
    removeEdits((edit) => isComparisonEdit(edit, userId));
    enqueueEdit({
      operationId: "saveComparison",
      input: { body: { entries } },
      label: t("tabs.Compare"),
    });
  });
}

/** Makes `entries` the comparison of the signed-in account, in place of the guest's. */
export function adoptComparison(entries: ComparisonEntry[]): void {
  clearComparisonConflict();
  ownerStore.setState({ userId: useSessionStore.getState().session?.userId ?? null });
  replaceComparisonEntries(entries);
}

/** Without a merge that loses nothing, neither comparison changes until the user chooses. */
function mergeGuestComparison(userId: string, savedEntries: ComparisonEntry[]): void {
  const guestEntries = useComparisonStore.getState().entries;
  const entries =
    guestEntries.length > 0
      ? mergeEntries(guestEntries, savedEntries, MAX_COMPARED_ACADEMIES)
      : savedEntries;
  if (entries) adoptComparison(entries);
  else useComparisonConflictStore.setState({ userId, savedEntries });
}

/** Shows the comparison of `userId`. The first load adds it to what they selected as a guest. */
export async function loadComparison(userId: string): Promise<void> {
  const entriesBeforeRequest = useComparisonStore.getState().entries;
  const savedEntries = findPendingEntries(userId) ?? (await getComparison()).entries;
  if (useSessionStore.getState().session?.userId !== userId) return;

  const { entries } = useComparisonStore.getState();
  loadedEntries = savedEntries;
  if (ownerStore.getState().userId === null) {
    mergeGuestComparison(userId, savedEntries);
  } else if (entries === entriesBeforeRequest && hashKey(entries) !== hashKey(savedEntries)) {
    replaceComparisonEntries(savedEntries);
  }
  await prefetchAddedAcademies(entries);
}

/** Removes the comparison from this phone if it belongs to an account that is not signed in. */
export function clearOtherAccountComparison(): void {
  const { session } = useSessionStore.getState();
  if (useComparisonConflictStore.getState().userId !== session?.userId) clearComparisonConflict();

  const { userId } = ownerStore.getState();
  if (userId === null || userId === session?.userId) return;
  ownerStore.setState({ userId: null });
  replaceComparisonEntries([]);
}
