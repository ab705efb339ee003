import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { FeeGroup } from "../../../components/billing/FeeGroup";
import { FeeRow } from "../../../components/billing/FeeRow";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { formatInvoiceMonth } from "../../../utils/billing/invoices";
import { formatDate } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";

function CreditRows({ share, feeKRW, laterKRW, creditKRW, resumedKRW }: Schemas["CreditWorking"]) {
  const { t } = useTranslation();
  return (
    <>
      {share !== "none" && (
        <FeeRow
          label={t(`invoice.settlement.share.${share}`, { amount: formatMoney(feeKRW) })}
          amountKRW={laterKRW - creditKRW - resumedKRW}
        />
      )}
      {laterKRW > 0 && <FeeRow label={t("invoice.settlement.later")} amountKRW={-laterKRW} />}
      {resumedKRW > 0 && <FeeRow label={t("invoice.settlement.resumed")} amountKRW={resumedKRW} />}
    </>
  );
}

function SettledInvoiceGroup({ invoice }: { invoice: Schemas["SettledInvoice"] }) {
  const { t } = useTranslation();
  const { action, working, previousKRW, amountKRW, paidKRW } = invoice;
  // After a corrected date, previousKRW includes the credit that this one replaces.
  const originalKRW = working && amountKRW !== null ? amountKRW + working.creditKRW : previousKRW;
  return (
    <FeeGroup>
      <Text weight="semiBold">
        {t(`invoice.settlement.action.${action}`, { month: formatInvoiceMonth(invoice) })}
      </Text>
      {working && (
        <Text variant="secondary">
          {t(`invoice.settlement.elapsed.${working.basis}`, {
            date: formatDate(working.lastDate, "monthDay"),
            elapsedCount: working.elapsedCount,
            totalCount: working.totalCount,
          })}{" "}
          {t(`invoice.settlement.rule.${working.share}`)}
        </Text>
      )}
      {amountKRW !== null && amountKRW !== originalKRW && originalKRW !== 0 && (
        <FeeRow label={t("invoice.settlement.previous")} amountKRW={originalKRW} />
      )}
      {working && amountKRW !== null && <CreditRows {...working} />}
      <FeeRow label={t("invoice.billed")} amountKRW={amountKRW} />
      {amountKRW !== null && <FeeRow label={t("invoice.received")} amountKRW={paidKRW} />}
    </FeeGroup>
  );
}

/** The refund or the remaining debt after a status change, with the working for each invoice. */
export function SettlementCard({ settlement }: { settlement: Schemas["Settlement"] }) {
  const { t } = useTranslation();
  const { invoices, refundKRW, owedKRW, hasUnknownAmount, refundDueOn } = settlement;
  const hasRefund = refundKRW > 0;
  const headlineKRW = hasRefund ? refundKRW : owedKRW;
  if (invoices.length === 0 && headlineKRW === 0)
    return <Footnote>{t("invoice.settlement.unchanged")}</Footnote>;

  return (
    <>
      <Card variant="hero" gap="md">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="heading">
            {t(hasRefund ? "invoice.refundDue" : "invoice.settlement.owed")}
          </Text>
          {hasRefund && (
            <Tag
              tone="accent"
              label={t("invoice.settlement.deadline", {
                date: formatDate(refundDueOn, "monthDay"),
              })}
            />
          )}
        </Row>
        {hasUnknownAmount && headlineKRW === 0 ? (
          <Text variant="display">{t("billing.noAmount")}</Text>
        ) : (
          <MoneyFigure amountKRW={headlineKRW} />
        )}
        {hasRefund && owedKRW > 0 && (
          <FeeRow label={t("invoice.settlement.otherOwed")} amountKRW={owedKRW} />
        )}
        {invoices.map((invoice) => (
          <SettledInvoiceGroup key={invoice.month} invoice={invoice} />
        ))}
      </Card>
      {hasUnknownAmount && <Footnote>{t("invoice.settlement.unknownAmount")}</Footnote>}
      {invoices.some(({ action }) => action !== "bill") && (
        <Footnote>{t("invoice.settlement.law")}</Footnote>
      )}
    </>
  );
}
