import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Button } from "../../../components/ui/Button";
import { useRecordPayments } from "../../../hooks/api/useLedger";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { buildFullPayment, formatInvoiceMonth } from "../../../utils/billing/invoices";
import { formatMoney } from "../../../utils/money";

/** Records the invoice's whole balance as received today. */
export function ReceiveButton({ invoice }: { invoice: Schemas["Invoice"] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const recordPayments = useRecordPayments();
  const month = formatInvoiceMonth(invoice);

  return (
    <Button
      label={
        invoice.balanceKRW === null
          ? t("billing.receiveMonth", { month })
          : t("billing.receiveMonthAmount", { month, amount: formatMoney(invoice.balanceKRW) })
      }
      disabled={!isOnline}
      onPress={() => recordPayments([buildFullPayment(invoice)])}
    />
  );
}
