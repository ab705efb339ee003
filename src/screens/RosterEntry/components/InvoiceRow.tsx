import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { ListRow } from "../../../components/ui/ListRow";
import { Tag } from "../../../components/ui/Tag";
import { useChangeInvoiceStatus } from "../../../hooks/api/usePayments";
import { useSheet } from "../../../hooks/useSheet";
import { formatDate, formatInstant } from "../../../utils/dates";
import { describeInvoice, formatFee, formatInvoiceMonth } from "../../../utils/roster/invoices";

const STATUSES = ["paid", "unpaid", "waived"] as const;

interface InvoiceRowProps {
  rosterEntryId: string;
  invoice: Schemas["Invoice"];
}

export function InvoiceRow({ rosterEntryId, invoice }: InvoiceRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const changeInvoiceStatus = useChangeInvoiceStatus();
  const title = t("payments.invoiceTitle", { month: formatInvoiceMonth(invoice) });
  const dateText = invoice.settledAt
    ? t("payments.settledOn", { date: formatInstant(invoice.settledAt, "monthDay") })
    : t("payments.dueOn", { date: formatDate(invoice.dueOn, "monthDay") });

  async function selectStatus(status: Schemas["InvoiceStatus"]) {
    if (status === invoice.status) return;
    await changeInvoiceStatus(
      { invoices: [{ rosterEntryId, month: invoice.month }], status },
      invoice.status,
    );
  }

  return (
    <>
      <ListRow
        title={title}
        caption={`${formatFee(invoice.amountKRW)} · ${dateText}`}
        trailing={<Tag {...describeInvoice(invoice)} />}
        onPress={sheet.open}
      />
      <OptionSheet
        title={title}
        options={STATUSES.map((value) => ({
          value,
          label: t(`payments.status.${value}`),
          caption: t(`payments.statusCaption.${value}`),
        }))}
        value={invoice.status}
        onChange={selectStatus}
        {...sheet.props}
      />
    </>
  );
}
