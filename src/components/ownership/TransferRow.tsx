import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectAcademy } from "../../state/memberships";
import { SettingsRow } from "../account/SettingsRow";

export function TransferRow({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTransfer() {
    selectAcademy(academyId);
    navigation.navigate("OwnershipTransfer");
  }

  return (
    <SettingsRow
      icon="key"
      tone="secondary"
      title={t("ownership.transfer.title")}
      caption={t("ownership.transfer.caption")}
      onPress={openTransfer}
    />
  );
}
