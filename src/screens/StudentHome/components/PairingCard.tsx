import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/ui/Text";
import { MascotCard } from "./MascotCard";

export function PairingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MascotCard
      title={t("studentHome.pairing.title")}
      action={{
        icon: "link",
        label: t("studentHome.pairing.action"),
        onPress: () => navigation.navigate("PairStudent"),
      }}
    >
      <Text variant="secondary" color="textMuted" align="center">
        {t("studentHome.pairing.message")}
      </Text>
    </MascotCard>
  );
}
