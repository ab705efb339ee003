import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectAcademy } from "../../state/memberships";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function TransferRow({ academyId }: { academyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTransfer() {
    selectAcademy(academyId);
    navigation.navigate("OwnershipTransfer");
  }

  return (
    <ListRow
      leading={<IconTile icon="key" tone="secondary" />}
      title={t("ownership.transfer.title")}
      caption={t("ownership.transfer.caption")}
      onPress={openTransfer}
    />
  );
}
