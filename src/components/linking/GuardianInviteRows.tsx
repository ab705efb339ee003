import { useTranslation } from "react-i18next";
import { useIssueGuardianInvite, useRevokeGuardianInvite } from "../../hooks/api/useLinking";
import { InviteRows } from "../codes/InviteRows";
import type { ChildLinkProps } from "./types";

export function GuardianInviteRows({ child, links }: ChildLinkProps) {
  const { t } = useTranslation();
  const codeRequest = useIssueGuardianInvite();
  const revocation = useRevokeGuardianInvite();

  return (
    <InviteRows
      expiresAt={links.inviteExpiresAt}
      title={t("linking.invite.title")}
      caption={t("linking.invite.caption")}
      instruction={t("linking.invite.instruction")}
      warning={t("linking.invite.warning", { childName: child.name })}
      createShareMessage={(code) => t("linking.invite.shareMessage", { code })}
      requestCode={() => codeRequest.mutateAsync(child.id)}
      revokeCode={() => revocation.mutateAsync(child.id)}
    />
  );
}
