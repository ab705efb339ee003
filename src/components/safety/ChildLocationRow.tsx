import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ShareStatus } from "../../utils/childLocation";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { SHARE_TILES } from "./shareTiles";

interface ChildLocationRowProps {
  childId: string;
  shareStatus: ShareStatus | null;
}

export function ChildLocationRow({ childId, shareStatus }: ChildLocationRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={
        shareStatus ? <IconTile {...SHARE_TILES[shareStatus]} /> : <IconTile icon="navigate" />
      }
      title={t("safety.liveMap.title")}
      caption={t(shareStatus ? `safety.family.share.${shareStatus}` : "safety.family.rowCaption")}
      onPress={() => navigation.navigate("LiveMap", { childId })}
    />
  );
}
