import { focusManager, onlineManager } from "@tanstack/react-query";
import i18next from "i18next";
import { updateProfile } from "../api/account";
import { getLanguage } from "../locales/i18n";
import { setSessionRole, useSessionStore } from "../state/session";
import { syncBlocks } from "./blockSync";
import {
  clearOtherAccountComparison,
  loadComparison,
  startSavingComparison,
} from "./comparisonSync";
import { loadProfile } from "./loadProfile";
import { saveUnsavedMode } from "./modeSync";

/** Reconciles the account with the server now, and whenever either may have changed. */
export function startAccountSync(): () => void {
  const unsubscribeCallbacks = [
    startSavingComparison(),
    onlineManager.subscribe(syncAccount),
    focusManager.subscribe(syncAccount),
    useSessionStore.subscribe(({ session }, previousState) => {
      if (session?.token !== previousState.session?.token) syncAccount();
    }),
  ];
  i18next.on("languageChanged", syncAccount);
  syncAccount();

  return function stopAccountSync() {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    i18next.off("languageChanged", syncAccount);
  };
}

function syncAccount(): void {
  clearOtherAccountComparison();
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;

  const { session } = useSessionStore.getState();
  if (!session) return;
  // The next call repeats whatever fails here.
  void Promise.allSettled([syncProfile(), loadComparison(session.userId), syncBlocks(session)]);
}

/** Takes a role that was changed on another phone, and gives the server the language for pushes. */
async function syncProfile(): Promise<void> {
  const { session } = useSessionStore.getState();
  await saveUnsavedMode();
  const profile = await loadProfile();
  // A push that opens the app can switch the mode while these requests are in flight.
  if (useSessionStore.getState().session === session) setSessionRole(profile.id, profile.role);
  if (profile.language !== getLanguage()) await updateProfile({ language: getLanguage() });
}
