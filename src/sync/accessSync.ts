import { noop } from "@tanstack/react-query";
import { eraseQueries, eraseUnusedQueries } from "../cache/eraseQueries";
import { queryClient } from "../cache/queryClient";
import { ACCOUNT_SCOPE } from "../cache/queryKeys";
import { createPersistedStore } from "../state/createPersistedStore";
import { setGuardianContacts } from "../state/guardianContacts";
import { clearStoredMemberships, setStoredMemberships } from "../state/memberships";
import { removeEdits } from "../state/queuedEdits";
import { findSessionChange, useSessionStore, type Session } from "../state/session";
import { prefetchFamily } from "./familyPrefetch";
import { loadProfile } from "./loadProfile";

/** The access version under which the signed-in account's data was cached. */
const cachedAccessStore = createPersistedStore(
  { name: "cachedAccess", version: 1 },
  { accessVersion: 0 },
);

/** Erases what the phone holds of an account whenever one of its accesses or its session ends. */
export function startAccessSync(): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    const { session, accessVersion } = state;
    const change = findSessionChange(state, previousState);
    if (change?.kind === "signedOut") {
      void handleSignOut(change.session.userId);
    } else if (change?.kind === "expired") {
      void handleExpiry(change.session);
    } else if (session && accessVersion !== null && accessVersion !== previousState.accessVersion) {
      void handleAccessVersion(session, accessVersion);
    }
  });
}

function handleSignOut(userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [ACCOUNT_SCOPE, userId] });
  cachedAccessStore.setState({ accessVersion: 0 });
  clearStoredMemberships(userId);
  setGuardianContacts([]);
  return eraseAccountData(userId, eraseUnusedQueries);
}

/** An adult's open forms keep their data under the sign-in screen, and leaving it signs out. */
function handleExpiry({ userId, role }: Session): Promise<void> {
  setStoredMemberships(userId, []);
  setGuardianContacts([]);
  return eraseAccountData(userId, role === "student" ? eraseQueries : eraseUnusedQueries);
}

async function handleAccessVersion(
  { userId, role }: Session,
  accessVersion: number,
): Promise<void> {
  if (accessVersion === cachedAccessStore.getState().accessVersion) return;
  setStoredMemberships(userId, []);
  // The access that ended may be an academy's, so the call buttons stay until a response replaces them.
  if (role === "student") loadProfile().catch(noop);
  await eraseAccountData(userId, eraseQueries);
  prefetchFamily();
  // Stored last, so that the next launch repeats an interrupted erasure.
  if (useSessionStore.getState().session?.userId === userId) {
    cachedAccessStore.setState({ accessVersion });
  }
}

/** Pending and refused edits stay, because they are the user's own input. */
async function eraseAccountData(userId: string, eraseCache: typeof eraseQueries): Promise<void> {
  const startTime = Date.now();
  await eraseCache([ACCOUNT_SCOPE, userId]);
  removeEdits(
    (edit) => edit.userId === userId && edit.status === "applied" && edit.appliedAt <= startTime,
  );
}
