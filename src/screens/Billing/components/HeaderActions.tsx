import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui/IconButton";

export function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <IconButton
        icon="add"
        label={t("studentFee.charge.title")}
        onPress={() => navigation.navigate("ChargeForm")}
      />
      <IconButton
        icon="settings-outline"
        label={t("billing.settings.title")}
        onPress={() => navigation.navigate("BillingSettings")}
      />
    </>
  );
}
