import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { useChangeInvoiceStatus } from "../../../hooks/api/usePayments";
import { showDialog } from "../../../state/dialog";
import type { RosterEntry } from "../../../types/roster";
import { listOldestUnpaidInvoices } from "../../../utils/roster/invoices";

interface SelectionActionsProps {
  entries: RosterEntry[];
  onRemind: () => void;
}

export function SelectionActions({ entries, onRemind }: SelectionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeInvoiceStatus = useChangeInvoiceStatus();
  const rosterEntryIds = entries.map(({ id }) => id);
  const invoices = listOldestUnpaidInvoices(entries);

  async function confirmAndMarkPaid() {
    const isConfirmed = await showDialog({
      title: t("payments.markPaid.title", { count: invoices.length }),
      message: t("payments.markPaid.message"),
      confirmLabel: t("payments.status.paid"),
    });
    if (isConfirmed) await changeInvoiceStatus({ invoices, status: "paid" }, "unpaid");
  }

  return (
    <>
      <Row gap="sm">
        <Button
          fill
          variant="dashed"
          label={t("roster.selection.writeNotice")}
          onPress={() => navigation.navigate("NoticeComposer", { rosterEntryIds })}
        />
        <Button
          fill
          variant="dashed"
          label={t("payments.markPaid.action")}
          disabled={invoices.length === 0}
          onPress={confirmAndMarkPaid}
        />
      </Row>
      <Button label={t("payments.reminder.open", { count: entries.length })} onPress={onRemind} />
    </>
  );
}
