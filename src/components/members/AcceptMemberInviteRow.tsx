import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SettingsRow } from "../account/SettingsRow";

export function AcceptMemberInviteRow({ onOpen }: { onOpen?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openCodeForm() {
    onOpen?.();
    navigation.navigate("AcceptMemberInvite");
  }

  return (
    <SettingsRow
      icon="key"
      tone="secondary"
      title={t("members.accept.entry")}
      caption={t("members.accept.entryCaption")}
      onPress={openCodeForm}
    />
  );
}
