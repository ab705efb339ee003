import { hashKey } from "@tanstack/react-query";
import { t } from "i18next";
import { getComparison } from "../api/account";
import { queryClient } from "../cache/queryClient";
import { createAcademyQuery } from "../cache/academyQuery";
import {
  MAX_COMPARED_ACADEMIES,
  replaceComparisonEntries,
  useComparisonStore,
  type ComparisonEntry,
} from "../state/comparison";
import { createPersistedStore } from "../state/createPersistedStore";
import { removeEdits, useQueuedEditsStore, type QueuedEdit } from "../state/queuedEdits";
import { useSessionStore } from "../state/session";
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
  return edit?.status === "pending" ? edit.input.body.entries : undefined;
}

function mergeEntries(guestEntries: ComparisonEntry[], savedEntries: ComparisonEntry[]) {
  const guestIds = guestEntries.map((entry) => entry.academyId);
  const otherEntries = savedEntries.filter((entry) => !guestIds.includes(entry.academyId));
  return [...guestEntries, ...otherEntries].slice(0, MAX_COMPARED_ACADEMIES);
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

/** Shows the comparison of `userId`. The first load adds it to what they selected as a guest. */
export async function loadComparison(userId: string): Promise<void> {
  const entriesBeforeRequest = useComparisonStore.getState().entries;
  const savedEntries = findPendingEntries(userId) ?? (await getComparison()).entries;
  if (useSessionStore.getState().session?.userId !== userId) return;

  const { entries } = useComparisonStore.getState();
  loadedEntries = savedEntries;
  if (ownerStore.getState().userId === null) {
    ownerStore.setState({ userId });
    replaceComparisonEntries(
      entries.length > 0 ? mergeEntries(entries, savedEntries) : savedEntries,
    );
  } else if (entries === entriesBeforeRequest && hashKey(entries) !== hashKey(savedEntries)) {
    replaceComparisonEntries(savedEntries);
  }
  await prefetchAddedAcademies(entries);
}

/** Removes the comparison from this phone if it belongs to an account that is not signed in. */
export function clearOtherAccountComparison(): void {
  const { userId } = ownerStore.getState();
  if (userId === null || userId === useSessionStore.getState().session?.userId) return;
  ownerStore.setState({ userId: null });
  replaceComparisonEntries([]);
}
