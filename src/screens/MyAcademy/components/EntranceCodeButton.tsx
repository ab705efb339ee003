import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui/IconButton";

export function EntranceCodeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="round"
      icon="qr-code-outline"
      label={t("entrance.title")}
      onPress={() => navigation.navigate("EntranceCode")}
    />
  );
}
