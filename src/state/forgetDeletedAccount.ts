import { t } from "i18next";
import { clearQueuedEdits } from "./queuedEdits";
import { setSession, useSessionStore } from "./session";
import { showSuccessToast } from "./toast";

/** Signs out of an account that the server has deleted, and notifies the user. */
export function forgetDeletedAccount(): void {
  const { session } = useSessionStore.getState();
  if (!session) return;
  clearQueuedEdits(session.userId);
  setSession(null);
  showSuccessToast(t("account.deletion.done"));
}
