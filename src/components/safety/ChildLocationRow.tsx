import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChildSafetyStatuses } from "../../hooks/api/useChildLocation";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { SHARE_TILES } from "./shareTiles";

export function ChildLocationRow({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareStatus = useChildSafetyStatuses().find(
    (status) => status.childId === childId,
  )?.shareStatus;

  return (
    <Card variant="list">
      <ListRow
        leading={
          shareStatus ? <IconTile {...SHARE_TILES[shareStatus]} /> : <IconTile icon="navigate" />
        }
        title={t("safety.liveMap.title")}
        caption={t(shareStatus ? `safety.family.share.${shareStatus}` : "safety.family.rowCaption")}
        onPress={() => navigation.navigate("LiveMap", { childId })}
      />
    </Card>
  );
}
