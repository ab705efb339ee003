import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useReissueEntranceCode } from "../../../hooks/api/useEntrance";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { showDialog } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";
import { MAX_SCAN_DISTANCE_M } from "../../../utils/attendance/entranceCode";

export function EntranceSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academy = useCurrentAcademy();
  const reissueCode = useReissueEntranceCode();

  async function confirmAndReissue() {
    const isConfirmed = await showDialog({
      title: t("entrance.reissue.confirmTitle"),
      message: t("entrance.reissue.confirmMessage"),
      confirmLabel: t("entrance.reissue.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reissueCode.mutateAsync(academy.id);
    showSuccessToast(t("entrance.reissue.done"));
  }

  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="location" />}
        title={t("entrance.position.title")}
        caption={t("entrance.position.caption", { distanceM: MAX_SCAN_DISTANCE_M })}
        onPress={() => navigation.navigate("EntrancePosition")}
      />
      <ListRow
        leading={<IconTile icon="refresh" tone="accent" />}
        title={t("entrance.reissue.title")}
        caption={t("entrance.reissue.caption")}
        onPress={confirmAndReissue}
      />
    </Card>
  );
}
