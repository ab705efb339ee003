import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { confirmInviteRevocation } from "../../../components/codes/confirmInviteRevocation";
import { MemberInviteCode } from "../../../components/members/MemberInviteCode";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { ACADEMY_ROLE_TILES } from "../../../constants/members";
import { useReplaceMemberInviteCode, useRevokeMemberInvite } from "../../../hooks/api/useMembers";
import { showSuccessToast } from "../../../state/toast";
import { describeMemberAccess } from "../../../utils/members";

interface InviteSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  invite: Schemas["MemberInvite"];
}

/** Replaces the code of an unused invite, or revokes it. */
export function InviteSheet({ invite, ...sheetProps }: InviteSheetProps) {
  const { t } = useTranslation();
  const { id, name, role } = invite;
  const codeRequest = useReplaceMemberInviteCode();
  const revocation = useRevokeMemberInvite();
  const replaceCode = () => codeRequest.mutateAsync(id);

  async function confirmAndRevoke() {
    const isConfirmed = await confirmInviteRevocation();
    if (!isConfirmed) return;
    await revocation.mutateAsync(id);
    sheetProps.onClose();
    showSuccessToast(t("members.invite.revoked"));
  }

  return (
    <Sheet title={name} {...sheetProps}>
      <ListRow
        leading={<IconTile {...ACADEMY_ROLE_TILES[role]} />}
        title={t(`members.role.${role}`)}
        caption={describeMemberAccess(invite)}
      />
      {codeRequest.data ? (
        <MemberInviteCode issuedCode={codeRequest.data} onReissue={replaceCode} />
      ) : (
        <>
          <Footnote>{t("members.invite.reissueHint")}</Footnote>
          <Column gap="sm">
            <Button icon="refresh" label={t("members.invite.reissue")} onPress={replaceCode} />
            <Button
              variant="dashed"
              tone="danger"
              label={t("linking.invite.revoke")}
              onPress={confirmAndRevoke}
            />
          </Column>
        </>
      )}
    </Sheet>
  );
}
