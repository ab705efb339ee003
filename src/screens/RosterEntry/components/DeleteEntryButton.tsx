import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TextButton } from "../../../components/ui/TextButton";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { confirmDeletion } from "../../../state/dialog";
import { enqueueEdit } from "../../../sync/editQueue";
import type { RosterEntry } from "../../../types/roster";

export function DeleteEntryButton({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academy = useCurrentAcademy();

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t("roster.entry.deleteTitle", { name: entry.name }),
      message: t("roster.entry.deleteMessage"),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    enqueueEdit({
      operationId: "deleteRosterEntry",
      input: { path: { academyId: academy.id, rosterEntryId: entry.id } },
      label: entry.name,
    });
  }

  return (
    <TextButton
      icon="trash-outline"
      color="dangerText"
      label={t("roster.entry.delete")}
      onPress={confirmAndDelete}
    />
  );
}
