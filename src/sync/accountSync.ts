import { focusManager, onlineManager } from "@tanstack/react-query";
import i18next from "i18next";
import { getProfile, revokeToken, updateProfile } from "../api/account";
import { hasErrorCode } from "../api/errors";
import { getLanguage } from "../locales/i18n";
import { forgetRevokedToken, setSessionRole, useSessionStore } from "../state/session";
import {
  clearOtherAccountComparison,
  loadComparison,
  startSavingComparison,
} from "./comparisonSync";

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

  const { session, tokensToRevoke } = useSessionStore.getState();
  const requests = tokensToRevoke.map(finishSignOut);
  if (session) requests.push(syncProfile(), loadComparison(session.userId));
  // The next call repeats whatever fails here.
  void Promise.allSettled(requests);
}

async function finishSignOut(token: string): Promise<void> {
  try {
    await revokeToken(token);
  } catch (error) {
    if (!hasErrorCode(error, "unauthenticated")) throw error;
  }
  forgetRevokedToken(token);
}

/** Takes a role that was changed on another phone, and gives the server the language for pushes. */
async function syncProfile(): Promise<void> {
  const profile = await getProfile();
  setSessionRole(profile.id, profile.role);
  if (profile.language !== getLanguage()) await updateProfile({ language: getLanguage() });
}
