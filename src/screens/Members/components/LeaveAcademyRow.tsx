import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useLeaveAcademy } from "../../../hooks/api/useMembers";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showDialog } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";

export function LeaveAcademyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = useCurrentAcademy();
  const departure = useLeaveAcademy();

  async function confirmAndLeave() {
    const isConfirmed = await showDialog({
      title: t("members.leaving.title", { name }),
      message: t("members.leaving.message"),
      confirmLabel: t("members.leaving.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await departure.mutateAsync(id);
    showSuccessToast(t("members.leaving.done"));
    navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }

  return (
    <ListRow
      leading={<IconTile icon="exit" tone="danger" />}
      title={t("members.leaving.action")}
      titleColor="dangerText"
      caption={t("members.leaving.caption")}
      hasChevron={false}
      onPress={confirmAndLeave}
    />
  );
}
