import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChildSafetyStatuses } from "../../hooks/api/useChildLocation";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

export function ChildLocationRow({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSharing = useChildSafetyStatuses().some(
    (status) => status.childId === childId && status.share !== null,
  );

  return (
    <Card variant="list">
      <ListRow
        leading={isSharing ? <IconTile icon="radio" tone="accent" /> : <IconTile icon="navigate" />}
        title={t("safety.liveMap.title")}
        caption={t(isSharing ? "safety.family.sharing" : "safety.family.rowCaption")}
        onPress={() => navigation.navigate("LiveMap", { childId })}
      />
    </Card>
  );
}
