import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useProrateInvoice } from "../../hooks/api/useLedger";
import { formatInvoiceMonth } from "../../utils/billing/invoices";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

/** Renders nothing unless the student starts inside the invoice's period. */
export function ProrationCard({ invoice }: { invoice: Schemas["MemberInvoice"] }) {
  const { t } = useTranslation();
  const prorateInvoice = useProrateInvoice(invoice.id);
  if (!invoice.prorationOffer || invoice.amountKRW === null) return null;

  const { basis, firstDate, billedCount, totalCount, reductionKRW } = invoice.prorationOffer;
  return (
    <Card gap="xs">
      <ListRow
        leading={<IconTile icon="cut" tone="secondary" />}
        title={t("invoice.proration.title", { month: formatInvoiceMonth(invoice) })}
        caption={t(`invoice.proration.basis.${basis}`, {
          date: formatDate(firstDate, "monthDay"),
          billedCount,
          totalCount,
        })}
      />
      <Button
        variant="dashed"
        label={t("invoice.proration.accept", {
          amount: formatMoney(invoice.amountKRW - reductionKRW),
        })}
        onPress={() => prorateInvoice(reductionKRW)}
      />
    </Card>
  );
}
