import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ReminderSheet } from "../../../components/payments/ReminderSheet";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Footnote } from "../../../components/ui/Footnote";
import { Section } from "../../../components/ui/Section";
import { useChangeInvoiceStatus } from "../../../hooks/api/usePayments";
import { useSheet } from "../../../hooks/useSheet";
import type { RosterEntry } from "../../../types/roster";
import { formatInvoiceMonth, isUnpaid } from "../../../utils/roster/invoices";
import { InvoiceRow } from "./InvoiceRow";

const SETTLED_PAGE_SIZE = 3;

interface InvoiceSectionProps {
  entry: RosterEntry;
  invoices: Schemas["Invoice"][];
}

export function InvoiceSection({ entry, invoices }: InvoiceSectionProps) {
  const { t } = useTranslation();
  const reminderSheet = useSheet();
  const changeInvoiceStatus = useChangeInvoiceStatus();
  const oldestUnpaid = invoices.find(isUnpaid);
  const newestFirst = [...invoices].reverse();
  const canRemind = oldestUnpaid !== undefined && entry.isLinked;

  const markPaid = ({ month }: Schemas["Invoice"]) =>
    changeInvoiceStatus(
      { invoices: [{ rosterEntryId: entry.id, month }], status: "paid" },
      "unpaid",
    );
  const renderInvoice = (invoice: Schemas["Invoice"]) => (
    <InvoiceRow key={invoice.month} rosterEntryId={entry.id} invoice={invoice} />
  );

  return (
    <Section
      title={t("payments.title")}
      action={
        canRemind
          ? {
              icon: "notifications-outline",
              label: t("payments.reminder.title"),
              onPress: reminderSheet.open,
            }
          : undefined
      }
    >
      {oldestUnpaid && (
        <Button
          variant="dashed"
          icon="checkmark"
          label={t("payments.markPaid.month", { month: formatInvoiceMonth(oldestUnpaid) })}
          onPress={() => markPaid(oldestUnpaid)}
        />
      )}
      {invoices.length === 0 ? (
        <Footnote>{t("payments.noInvoices")}</Footnote>
      ) : (
        <Card variant="list">
          {newestFirst.filter(isUnpaid).map(renderInvoice)}
          <ExpandableList
            items={newestFirst.filter((invoice) => !isUnpaid(invoice))}
            pageSize={SETTLED_PAGE_SIZE}
            renderItem={renderInvoice}
          />
        </Card>
      )}
      <ReminderSheet rosterEntryIds={[entry.id]} {...reminderSheet.props} />
    </Section>
  );
}
