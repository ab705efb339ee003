import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { InviteCodeForm } from "../../../components/codes/InviteCodeForm";
import { usePreviewRosterInvite } from "../../../hooks/api/useRosterLinks";

export type EnteredInvite = Schemas["RosterInvite"] & { code: string };

export function CodeStep({ onFound }: { onFound: (invite: EnteredInvite) => void }) {
  const { t } = useTranslation();
  const preview = usePreviewRosterInvite();

  async function findInvite(code: string) {
    onFound({ ...(await preview.mutateAsync(code)), code });
  }

  return (
    <InviteCodeForm
      title={t("roster.accept.title")}
      message={t("roster.accept.message")}
      steps={[t("roster.accept.askAcademy"), t("roster.accept.receiveCode")]}
      submitLabel={t("roster.accept.next")}
      onSubmit={findInvite}
    />
  );
}
