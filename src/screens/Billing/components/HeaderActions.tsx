import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { WorkbookButton } from "../../../components/billing/WorkbookExport";
import { IconButton } from "../../../components/ui/IconButton";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";

export function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, hasPermission } = useCurrentAcademy();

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
      {hasPermission("exportRecords") && <WorkbookButton academyId={id} />}
    </>
  );
}
