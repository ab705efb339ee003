import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InviteCodeForm } from "../../components/codes/InviteCodeForm";
import { usePreviewMemberInvite } from "../../hooks/api/useMembers";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { showErrorToast } from "../../state/toast";
import { ConfirmStep, type EnteredInvite } from "./components/ConfirmStep";

export function AcceptMemberInviteScreen() {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn({ initialRole: "director" });
  const preview = usePreviewMemberInvite();
  const [invite, setInvite] = useState<EnteredInvite | null>(null);

  async function findInvite(code: string) {
    const session = await requireSignIn();
    if (!session) return;
    if (session.role === "student") showErrorToast(t("members.accept.adultsOnly"));
    else setInvite({ ...(await preview.mutateAsync(code)), code });
  }

  if (invite) return <ConfirmStep invite={invite} onCancel={() => setInvite(null)} />;
  return (
    <InviteCodeForm
      title={t("members.accept.title")}
      message={t("members.accept.message")}
      steps={[t("members.accept.openMembers"), t("members.accept.issueCode")]}
      submitLabel={t("members.accept.next")}
      onSubmit={findInvite}
    />
  );
}
