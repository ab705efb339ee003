import { updateProfile } from "../api/account";
import { createPersistedStore } from "../state/createPersistedStore";
import { getStoredMemberships, selectAcademy } from "../state/memberships";
import { setSessionRole, useSessionStore } from "../state/session";
import type { NotificationTarget } from "../utils/notificationRoutes";

/** Names the user whose latest switch the server has not stored yet. */
const unsavedModeStore = createPersistedStore<{ userId: string | null }>(
  { name: "unsavedMode", version: 1 },
  { userId: null },
);

/** These kinds can announce a membership that this phone has not loaded yet. */
const MEMBERSHIP_KINDS = new Set(["verificationResult", "membershipChange", "staffChange"]);

export async function saveUnsavedMode(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session || session.userId !== unsavedModeStore.getState().userId) return;
  await updateProfile({ role: session.role });
  if (useSessionStore.getState().session === session) unsavedModeStore.setState({ userId: null });
}

/** Changes an adult's third tab at once, also offline. The account sync repeats a failed save. */
export function switchMode(mode: "parent" | "director"): void {
  const { session } = useSessionStore.getState();
  if (!session || session.role === "student" || session.role === mode) return;
  setSessionRole(session.userId, mode);
  unsavedModeStore.setState({ userId: session.userId });
  void Promise.allSettled([saveUnsavedMode()]);
}

export function switchToAcademy(academyId: string): void {
  selectAcademy(academyId);
  switchMode("director");
}

/** Selects the mode and the academy that a notification's screen belongs to. */
export function switchToNotificationTarget({ kind, childId, academyId }: NotificationTarget): void {
  const memberships = getStoredMemberships(useSessionStore.getState().session?.userId ?? null);
  const isMember = memberships.some(({ academy }) => academy.id === academyId);
  if (childId) switchMode("parent");
  else if (academyId && (isMember || MEMBERSHIP_KINDS.has(kind))) switchToAcademy(academyId);
  else if (kind === "verificationResult") switchMode("director");
}
