import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { showDialog } from "../../state/dialog";
import { formatFee, formatInvoiceMonth } from "../../utils/billing/invoices";

/** Resolves to true at once when no issued invoice is concerned. */
export async function confirmInvoiceChanges(
  studentName: string,
  { changedInvoices, keptMonths }: Schemas["StudentFeePreview"],
): Promise<boolean> {
  const lines = [
    ...changedInvoices.map(
      (invoice) =>
        `${formatInvoiceMonth(invoice)}: ${formatFee(invoice.previousKRW)} → ${formatFee(invoice.amountKRW)}`,
    ),
    ...keptMonths.map((month) => t("studentFee.kept", { month: formatInvoiceMonth({ month }) })),
  ];
  if (lines.length === 0) return true;
  return showDialog({
    title: t("studentFee.confirmTitle", { name: studentName }),
    message: lines.join("\n"),
    confirmLabel: t("studentFee.confirm"),
  });
}
