import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import type { Action } from "../../hooks/useAction";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { IssuedCodePanel } from "../codes/IssuedCodePanel";
import { Footnote } from "../ui/Footnote";

interface MemberInviteCodeProps {
  issuedCode: Schemas["IssuedCode"];
  onReissue: Action;
}

export function MemberInviteCode({ issuedCode, onReissue }: MemberInviteCodeProps) {
  const { t } = useTranslation();
  const { name: academyName } = useCurrentAcademy();
  return (
    <>
      <IssuedCodePanel
        issuedCode={issuedCode}
        shareMessage={t("members.invite.shareMessage", { academyName, code: issuedCode.code })}
        onReissue={onReissue}
      />
      <Footnote icon="lock-closed-outline">{t("members.invite.warning")}</Footnote>
    </>
  );
}
