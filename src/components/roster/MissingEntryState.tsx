import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";

export function MissingEntryState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t("roster.entry.missingTitle")}
      message={t("roster.entry.missingMessage")}
      action={{ label: t("common.confirm"), onPress: () => navigation.goBack() }}
    />
  );
}
