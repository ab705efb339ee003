import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useDeviceServices } from "../../services/DeviceServices";
import type { IconTileProps } from "../../types/icons";
import { createReceiptPdf } from "../../utils/billing/createReceiptPdf";
import { formatFee } from "../../utils/billing/invoices";
import { formatDate } from "../../utils/dates";
import { joinParts } from "../../utils/joinParts";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Tag } from "../ui/Tag";

const METHOD_ICONS = {
  card: "card",
  transfer: "swap-horizontal",
  cash: "cash",
  other: "wallet",
} as const;

function getPaymentTile({ kind, method, isReversed }: Schemas["Payment"]): IconTileProps {
  if (isReversed) return { icon: "close", tone: "neutral" };
  if (kind === "refund") return { icon: "arrow-undo", tone: "accent" };
  return { icon: METHOD_ICONS[method ?? "other"], tone: "success" };
}

function PaymentRow({
  invoice,
  payment,
}: {
  invoice: Schemas["InvoiceDetail"];
  payment: Schemas["Payment"];
}) {
  const { t } = useTranslation();
  const { pdf } = useDeviceServices();
  const { kind, amountKRW, method, paidOn, recorderName: name, isReversed, receipt } = payment;

  return (
    <ListRow
      leading={<IconTile {...getPaymentTile(payment)} />}
      title={formatFee(amountKRW)}
      titleColor={isReversed ? "textMuted" : undefined}
      caption={joinParts([
        formatDate(paidOn, "monthDay"),
        method && t(`invoice.method.${method}`),
        name && t("invoice.recordedBy", { name }),
      ])}
      tags={
        <>
          {kind === "refund" && <Tag tone="accent" label={t("invoice.refundTag")} />}
          {isReversed && <Tag label={t("invoice.reversedTag")} />}
        </>
      }
      trailing={
        receipt &&
        !isReversed && (
          <Chip
            isCompact
            icon="receipt-outline"
            label={t("invoice.receipt.open")}
            onPress={() => pdf.share(createReceiptPdf(invoice, payment, receipt))}
          />
        )
      }
    />
  );
}

export function PaymentSection({ invoice }: { invoice: Schemas["InvoiceDetail"] }) {
  const { t } = useTranslation();
  if (invoice.payments.length === 0) return null;
  return (
    <Section title={t("invoice.payments")}>
      <Card variant="list">
        {invoice.payments.map((payment) => (
          <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </Card>
    </Section>
  );
}
