import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { RosterEntry } from "../../../types/roster";
import { listOldestUnpaidInvoices } from "../../../utils/billing/invoices";

interface SelectionActionsProps {
  entries: RosterEntry[];
  onMarkPaid: () => void;
  onRemind: () => void;
}

export function SelectionActions({ entries, onMarkPaid, onRemind }: SelectionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rosterEntryIds = entries.map(({ id }) => id);
  const canManageBilling = useCurrentAcademy().hasPermission("manageBilling");
  const invoices = listOldestUnpaidInvoices(entries);
  const noticeProps = {
    label: t("roster.selection.writeNotice"),
    onPress: () => navigation.navigate("NoticeComposer", { rosterEntryIds }),
  };
  if (!canManageBilling) return <Button {...noticeProps} />;

  return (
    <>
      <Row gap="sm">
        <Button fill variant="dashed" {...noticeProps} />
        <Button
          fill
          variant="dashed"
          label={t("billing.bulk.open")}
          disabled={invoices.length === 0}
          onPress={onMarkPaid}
        />
      </Row>
      <Button label={t("billing.reminder.open", { count: entries.length })} onPress={onRemind} />
    </>
  );
}
