import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionTile } from "../../../components/ui/ActionTile";
import { TileGrid } from "./TileGrid";

export function ActionTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TileGrid>
      <ActionTile
        icon="people"
        label={t("roster.title")}
        onPress={() => navigation.navigate("Roster")}
      />
      <ActionTile
        icon="chatbubbles"
        tone="accent"
        label={t("inquiries.title")}
        onPress={() => navigation.navigate("InquiryBoard")}
      />
      <ActionTile
        icon="create"
        tone="secondary"
        label={t("myAcademy.listing")}
        onPress={() => navigation.navigate("Listing")}
      />
      <ActionTile
        icon="stats-chart"
        tone="success"
        label={t("pricePosition.tile")}
        onPress={() => navigation.navigate("PricePosition")}
      />
    </TileGrid>
  );
}
