import { useTranslation } from "react-i18next";
import { InviteCodeForm } from "../../components/codes/InviteCodeForm";
import { useAcceptGuardianInvite } from "../../hooks/api/useLinking";
import type { ScreenProps } from "../../types/navigation";
import { showSuccessToast } from "../../state/toast";

export function AcceptGuardianInviteScreen({ navigation }: ScreenProps<"AcceptGuardianInvite">) {
  const { t } = useTranslation();
  const acceptance = useAcceptGuardianInvite();

  async function acceptInvite(code: string) {
    const { childName } = await acceptance.mutateAsync(code);
    showSuccessToast(t("linking.accept.done", { childName }));
    navigation.popTo("Tabs", { screen: "Home" });
  }

  return (
    <InviteCodeForm
      title={t("linking.accept.title")}
      message={t("linking.accept.message")}
      steps={[t("linking.accept.openChild"), t("linking.accept.issueCode")]}
      submitLabel={t("linking.accept.submit")}
      onSubmit={acceptInvite}
    />
  );
}
