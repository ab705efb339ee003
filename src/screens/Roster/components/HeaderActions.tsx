import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/ui/IconButton";
import { TextButton } from "../../../components/ui/TextButton";
import { SPACE } from "../../../constants/theme";

export function HeaderActions({ selectedIds }: { selectedIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (selectedIds.length > 0) {
    return (
      <TextButton
        icon="swap-horizontal"
        label={t("rosterRecord.classChange.title")}
        onPress={() => navigation.navigate("RosterClassChange", { rosterEntryIds: selectedIds })}
        style={styles.textButton}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="document-attach-outline"
        label={t("rosterImport.title")}
        onPress={() => navigation.navigate("RosterImport")}
      />
      <IconButton
        icon="person-add-outline"
        label={t("roster.form.add")}
        onPress={() => navigation.navigate("RosterEntryForm")}
      />
    </>
  );
}

const styles = StyleSheet.create({ textButton: { marginRight: SPACE.sm } });
