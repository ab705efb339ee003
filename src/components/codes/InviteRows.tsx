import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useSheet } from "../../hooks/useSheet";
import { formatInstant } from "../../utils/dates";
import { Sheet } from "../overlays/Sheet";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { confirmInviteRevocation } from "./confirmInviteRevocation";
import { IssuedCodePanel } from "./IssuedCodePanel";

interface InviteRowsProps {
  /** The expiry of an unused code, if there is one. */
  expiresAt: string | null;
  title: string;
  caption: string;
  /** Replaces `caption` while a code is unused. The default states that a new code replaces it. */
  pendingCaption?: string;
  instruction: string;
  /** Describes what the code gives access to. */
  warning: string;
  createShareMessage: (code: string) => string;
  requestCode: () => Promise<Schemas["IssuedCode"]>;
  revokeCode: () => Promise<unknown>;
}

/** The list rows and the sheet that issue, share and revoke an invite code. */
export function InviteRows({
  expiresAt,
  title,
  caption,
  pendingCaption,
  instruction,
  warning,
  createShareMessage,
  requestCode,
  revokeCode,
}: InviteRowsProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [issuedCode, setIssuedCode] = useState<Schemas["IssuedCode"] | null>(null);

  async function issueCode() {
    setIssuedCode(await requestCode());
    sheet.open();
  }

  async function confirmAndRevoke() {
    const isConfirmed = await confirmInviteRevocation();
    if (isConfirmed) await revokeCode();
  }

  return (
    <>
      {expiresAt !== null && (
        <ListRow
          leading={<IconTile icon="hourglass" tone="warning" />}
          title={t("linking.invite.waiting")}
          caption={t("linking.invite.validUntil", {
            time: formatInstant(expiresAt, "monthDayTime"),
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
        title={title}
        caption={expiresAt ? (pendingCaption ?? t("linking.invite.replaceCaption")) : caption}
        onPress={issueCode}
      />
      {issuedCode && (
        <Sheet title={title} {...sheet.props}>
          <Text variant="secondary" color="textMuted">
            {instruction}
          </Text>
          <IssuedCodePanel
            issuedCode={issuedCode}
            shareMessage={createShareMessage(issuedCode.code)}
            onReissue={issueCode}
          />
          <Footnote icon="lock-closed-outline">{warning}</Footnote>
        </Sheet>
      )}
    </>
  );
}
