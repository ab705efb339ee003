import { t } from "i18next";
import { showDialog } from "../../state/dialog";

export function confirmInviteRevocation(): Promise<boolean> {
  return showDialog({
    title: t("linking.invite.revokeTitle"),
    message: t("linking.invite.revokeMessage"),
    confirmLabel: t("linking.invite.revoke"),
    cancelLabel: t("common.close"),
    isDestructive: true,
  });
}
