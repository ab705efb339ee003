import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FeeListRow } from "../../../components/billing/FeeListRow";
import { Avatar } from "../../../components/ui/Avatar";
import { Tag } from "../../../components/ui/Tag";
import {
  describeInvoice,
  formatInvoiceMonth,
  isRemindedOn,
  isUnpaid,
} from "../../../utils/billing/invoices";
import type { MonthRow } from "../../../utils/billing/monthRows";
import { formatDate } from "../../../utils/dates";
import { joinParts } from "../../../utils/joinParts";
import { formatMoney } from "../../../utils/money";

interface StudentRowProps {
  row: MonthRow;
  title: string;
  month: string;
  today: string;
}

export function StudentRow({ row, title, month, today }: StudentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoice, invoiceCount } = row;

  function describeMonths(): string {
    const firstMonth = formatInvoiceMonth(invoice, today);
    if (invoiceCount > 1)
      return t("billing.month.severalMonths", { month: firstMonth, count: invoiceCount });
    return invoice.month === month && invoice.status !== "refundDue"
      ? formatDate(invoice.dueOn, "monthDay")
      : t("invoice.title", { month: firstMonth });
  }

  function openInvoices() {
    if (invoiceCount > 1) navigation.navigate("RosterEntry", { rosterEntryId: row.id });
    else navigation.navigate("Invoice", { invoiceId: invoice.id });
  }

  const details = [
    describeMonths(),
    isUnpaid(invoice) &&
      invoice.receivedKRW > 0 &&
      t("invoice.receivedAmount", { amount: formatMoney(invoice.receivedKRW) }),
    invoice.status === "refundDue" &&
      invoice.refundedKRW > 0 &&
      t("invoice.refundedAmount", { amount: formatMoney(invoice.refundedKRW) }),
    isUnpaid(invoice) && isRemindedOn(row, today) && t("billing.tag.remindedToday"),
  ];
  return (
    <FeeListRow
      leading={<Avatar name={row.name} />}
      title={title}
      caption={joinParts(details)}
      tags={invoice.status === "refundDue" && <Tag {...describeInvoice(invoice)} />}
      amountKRW={row.amountKRW}
      onPress={openInvoices}
    />
  );
}
