import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/time/useToday";
import {
  describeInvoice,
  formatInvoiceMonth,
  getHeadlineAmount,
  type DescribedInvoice,
} from "../../utils/billing/invoices";
import { formatDate } from "../../utils/dates";
import { Tag } from "../ui/Tag";
import { FeeListRow } from "./FeeListRow";

interface InvoiceRowProps {
  invoice: DescribedInvoice;
  /** Replaces the due date. */
  caption?: string;
  onPress: () => void;
}

export function InvoiceRow({ invoice, caption, onPress }: InvoiceRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <FeeListRow
      title={t("invoice.title", { month: formatInvoiceMonth(invoice, today) })}
      caption={caption ?? t("billing.dueOn", { date: formatDate(invoice.dueOn, "monthDay") })}
      tags={<Tag {...describeInvoice(invoice, today)} />}
      amountKRW={getHeadlineAmount(invoice)}
      onPress={onPress}
    />
  );
}
