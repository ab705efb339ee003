import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";

export function MembersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentAcademy();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="id-card" tone="secondary" />}
        title={t("members.title")}
        caption={t(`members.entryCaption.${role}`)}
        onPress={() => navigation.navigate("Members")}
      />
    </Card>
  );
}
