import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TextButton } from "../../../components/ui/TextButton";
import { useRosterEntryDetail } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { confirmDeletion, showDialog } from "../../../state/dialog";
import { enqueueEdit } from "../../../sync/editQueue";
import type { RosterEntry } from "../../../types/roster";

export function DeleteEntryButton({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academy = useCurrentAcademy();
  const { data: detail } = useRosterEntryDetail(entry.id, { isEnabled: !entry.isLocalOnly });

  async function offerWithdrawal() {
    const canWithdraw = entry.status !== "withdrawn";
    const isConfirmed = await showDialog({
      title: t("billing.undeletable.title"),
      message: t("billing.undeletable.message"),
      confirmLabel: t(canWithdraw ? "rosterRecord.status.submit.withdrawn" : "common.confirm"),
      cancelLabel: canWithdraw ? undefined : null,
    });
    if (isConfirmed && canWithdraw)
      navigation.navigate("RosterStatus", { rosterEntryId: entry.id, status: "withdrawn" });
  }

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
      onPress={detail?.hasPayments ? offerWithdrawal : confirmAndDelete}
    />
  );
}
