import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui/IconButton";
import { TextButton } from "../../../components/ui/TextButton";

export function HeaderActions({ selectedIds }: { selectedIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (selectedIds.length > 0) {
    return (
      <TextButton
        icon="swap-horizontal"
        label={t("rosterRecord.classChange.title")}
        onPress={() => navigation.navigate("RosterClassChange", { rosterEntryIds: selectedIds })}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="clipboard-outline"
        label={t("roster.paste.title")}
        onPress={() => navigation.navigate("RosterPaste")}
      />
      <IconButton
        icon="person-add-outline"
        label={t("roster.form.add")}
        onPress={() => navigation.navigate("RosterEntryForm")}
      />
    </>
  );
}
