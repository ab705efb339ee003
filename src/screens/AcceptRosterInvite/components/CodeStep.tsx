import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { InviteCodeForm } from "../../../components/codes/InviteCodeForm";
import { usePreviewRosterInvite } from "../../../hooks/api/useRosterLinks";

export type EnteredInvite = Schemas["RosterInvite"] & { code: string };

interface CodeStepProps {
  initialCode?: string;
  onFound: (invite: EnteredInvite) => void;
}

export function CodeStep({ initialCode, onFound }: CodeStepProps) {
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
      initialCode={initialCode}
      onSubmit={findInvite}
    />
  );
}
