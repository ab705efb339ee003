import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useToday } from "../../hooks/time/useToday";
import { formatLineName, isTransitionTuition } from "../../utils/billing/invoiceLines";
import { describeInvoice, getHeadlineAmount } from "../../utils/billing/invoices";
import { formatDate } from "../../utils/dates";
import { MoneyFigure } from "../money/MoneyFigure";
import { Card } from "../ui/Card";
import { FactCard } from "../ui/FactCard";
import { Column, Row } from "../ui/Flex";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { FeeGroup } from "./FeeGroup";
import { FeeRow } from "./FeeRow";

const HEADINGS = {
  unpaid: "balance",
  refundDue: "refundDue",
  paid: "billed",
  waived: "billed",
  void: "billed",
} as const;

interface InvoiceCardProps {
  invoice: Schemas["InvoiceDetail"];
  /** Words the amounts from the side of the payer. */
  isFamilyView?: boolean;
}

export function InvoiceCard({ invoice, isFamilyView = false }: InvoiceCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const labelGroup = isFamilyView ? "invoice.family" : "invoice";
  const headlineKRW = getHeadlineAmount(invoice);

  return (
    <Card variant="hero" gap="md">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t(`${labelGroup}.${HEADINGS[invoice.status]}`)}
        </Text>
        <Tag {...describeInvoice(invoice, today)} />
      </Row>
      {headlineKRW === null ? (
        <Text variant="display">{t("billing.noAmount")}</Text>
      ) : (
        <MoneyFigure amountKRW={headlineKRW} />
      )}
      <Column gap="sm">
        {invoice.items.map((item) => (
          <FeeRow key={item.id} label={formatLineName(item)} amountKRW={item.amountKRW} />
        ))}
      </Column>
      {invoice.amountKRW !== null && (
        <FeeGroup>
          <FeeRow label={t("invoice.billed")} amountKRW={invoice.amountKRW} />
          <FeeRow label={t(`${labelGroup}.received`)} amountKRW={invoice.receivedKRW} />
          {invoice.refundedKRW > 0 && (
            <FeeRow label={t(`${labelGroup}.refunded`)} amountKRW={invoice.refundedKRW} />
          )}
        </FeeGroup>
      )}
      {invoice.items.some(isTransitionTuition) && (
        <Text variant="caption" color="textMuted">
          {t("invoice.transitionNote")}
        </Text>
      )}
    </Card>
  );
}

export function InvoiceDates({ invoice }: { invoice: Schemas["InvoiceDetail"] }) {
  const { t } = useTranslation();
  const { status, dueOn, startDate, endDate, refundDueOn } = invoice;
  const hasDeadline = status === "refundDue" && refundDueOn !== null;
  return (
    <FactCard
      facts={[
        {
          label: t("invoice.refundDeadline"),
          value: hasDeadline ? formatDate(refundDueOn, "fullDate") : null,
        },
        { label: t("invoice.dueDate"), value: formatDate(dueOn, "fullDate") },
        {
          label: t("invoice.period"),
          value: `${formatDate(startDate, "monthDay")} – ${formatDate(endDate, "monthDay")}`,
        },
      ]}
    />
  );
}
