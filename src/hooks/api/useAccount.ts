import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { deleteAccount, requestSignInCode, verifySignInCode } from "../../api/account";
import { hasErrorCode } from "../../api/errors";
import type { RequestQuery } from "../../api/types";
import { useAlarmStore } from "../../state/alarm";
import { showDialog } from "../../state/dialog";
import { forgetDeletedAccount } from "../../state/forgetDeletedAccount";
import { clearQueuedEdits } from "../../state/queuedEdits";
import { endSession, setSession, useSession, type Session } from "../../state/session";
import { isAlertPending } from "../../utils/alarmAlert";
import { cacheMemberships } from "./useMemberships";
import { useProfile } from "./useProfile";
import { useUnsavedEditCount } from "./useQueuedEdits";
import { POST_QUERIES, PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";

export function signOut(session: Session | null): void {
  if (session) clearQueuedEdits(session.userId);
  endSession();
}

export function useRequestSignInCode() {
  return useMutation({ mutationFn: requestSignInCode });
}

export function useVerifySignInCode() {
  return useMutation({
    mutationFn: verifySignInCode,
    onSuccess({ memberships, ...session }) {
      if (memberships.length > 0) cacheMemberships(session.userId, memberships);
      setSession(session);
    },
  });
}

/** Returns a function that signs out after a confirmation that lists what would be lost. */
export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const unsavedEditCount = useUnsavedEditCount();
  const needsPairingCode = useProfile().data?.email === null;

  function getMessage(): string {
    const { alert } = useAlarmStore.getState();
    if (alert && isAlertPending(alert)) return t("alarm.signOutWarning");
    if (unsavedEditCount > 0) return t("account.signOut.unsavedEdits", { count: unsavedEditCount });
    return t(needsPairingCode ? "account.signOut.pairingMessage" : "account.signOut.message");
  }

  return async function confirmSignOut() {
    const isConfirmed = await showDialog({
      title: t("account.signOut.title"),
      message: getMessage(),
      confirmLabel: t("account.signOut.action"),
      isDestructive: unsavedEditCount > 0,
    });
    if (isConfirmed) signOut(session);
  };
}

export function useDeleteAccount() {
  return useMutation({
    async mutationFn(query: RequestQuery<"deleteAccount">) {
      try {
        await deleteAccount(query);
      } catch (error) {
        // An earlier attempt succeeded, and its response was lost.
        if (!hasErrorCode(error, "accountDeleted")) throw error;
      }
      forgetDeletedAccount();
    },
    meta: { invalidates: [...PUBLIC_LISTING_QUERIES, ...POST_QUERIES] },
  });
}
