import { focusManager, onlineManager } from "@tanstack/react-query";
import { revokeToken } from "../api/account";
import { hasErrorCode } from "../api/errors";
import { forgetRevokedToken, useSessionStore } from "../state/session";

const RETRY_INTERVAL_MS = 10_000;

async function finishSignOut(token: string): Promise<void> {
  try {
    await revokeToken(token);
  } catch (error) {
    if (!hasErrorCode(error, "unauthenticated") && !hasErrorCode(error, "accountDeleted")) return;
  }
  forgetRevokedToken(token);
}

/** Repeats each sign-out until the server confirms it, which ends its pushes and location share. */
export function startSignOutSync(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function revokeTokens(): void {
    clearTimeout(retryTimer);
    const { tokensToRevoke } = useSessionStore.getState();
    if (tokensToRevoke.length === 0 || !onlineManager.isOnline()) return;
    retryTimer = setTimeout(revokeTokens, RETRY_INTERVAL_MS);
    for (const token of tokensToRevoke) void finishSignOut(token);
  }

  const unsubscribeCallbacks = [
    useSessionStore.subscribe(({ tokensToRevoke }, previousState) => {
      if (tokensToRevoke !== previousState.tokensToRevoke) revokeTokens();
    }),
    onlineManager.subscribe(revokeTokens),
    focusManager.subscribe(revokeTokens),
  ];
  revokeTokens();

  return function stopSignOutSync() {
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}
