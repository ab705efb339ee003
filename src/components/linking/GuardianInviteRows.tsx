import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useIssueGuardianInvite, useRevokeGuardianInvite } from "../../hooks/useLinking";
import { useSheet } from "../../hooks/useSheet";
import { showDialog } from "../../state/dialog";
import { formatInstant } from "../../utils/dates";
import { IssuedCodePanel } from "../codes/IssuedCodePanel";
import { Sheet } from "../overlays/Sheet";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import type { ChildLinkProps } from "./types";

export function GuardianInviteRows({ child, links: { inviteExpiresAt } }: ChildLinkProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const codeRequest = useIssueGuardianInvite();
  const revocation = useRevokeGuardianInvite();
  const [issuedCode, setIssuedCode] = useState<Schemas["IssuedCode"] | null>(null);

  async function issueCode() {
    setIssuedCode(await codeRequest.mutateAsync(child.id));
    sheet.open();
  }

  async function confirmAndRevoke() {
    const isConfirmed = await showDialog({
      title: t("linking.invite.revokeTitle"),
      message: t("linking.invite.revokeMessage"),
      confirmLabel: t("linking.invite.revoke"),
      cancelLabel: t("common.close"),
      isDestructive: true,
    });
    if (isConfirmed) await revocation.mutateAsync(child.id);
  }

  return (
    <>
      {inviteExpiresAt !== null && (
        <ListRow
          leading={<IconTile icon="hourglass" tone="warning" />}
          title={t("linking.invite.waiting")}
          caption={t("linking.invite.validUntil", {
            time: formatInstant(inviteExpiresAt, "monthDayTime"),
          })}
          trailing={
            <TextButton
              label={t("linking.invite.revoke")}
              color="dangerText"
              onPress={confirmAndRevoke}
            />
          }
        />
      )}
      <ListRow
        leading={<IconTile icon="person-add" />}
        title={t("linking.invite.title")}
        caption={t(inviteExpiresAt ? "linking.invite.replaceCaption" : "linking.invite.caption")}
        onPress={issueCode}
      />
      {issuedCode && (
        <Sheet title={t("linking.invite.title")} {...sheet.props}>
          <Text variant="secondary" color="textMuted">
            {t("linking.invite.instruction")}
          </Text>
          <IssuedCodePanel
            issuedCode={issuedCode}
            shareMessage={t("linking.invite.shareMessage", { code: issuedCode.code })}
            onReissue={issueCode}
          />
          <Footnote icon="lock-closed-outline">
            {t("linking.invite.warning", { childName: child.name })}
          </Footnote>
        </Sheet>
      )}
    </>
  );
}
