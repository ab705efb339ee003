import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SegmentBar } from "../../../components/charts/SegmentBar";
import { AmountRow } from "../../../components/money/AmountRow";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { formatDate } from "../../../utils/dates";
import { countDaysUntil } from "../../../utils/family/dueItems";
import { joinParts } from "../../../utils/joinParts";

/** The stages of the teaching time, in sixths. */
const STAGES = [
  { share: "twoThirds", weight: 2 },
  { share: "half", weight: 1 },
  { share: "none", weight: 3 },
];

interface RefundCardProps {
  label?: string;
  estimate: Schemas["RefundEstimate"];
  today: string;
}

export function RefundCard({ label, estimate, today }: RefundCardProps) {
  const { t } = useTranslation();
  const { month, startDate, endDate, laterKRW, balanceKRW, sessionDates, steps } = estimate;
  const step = steps.find(({ lastDate }) => lastDate >= today);
  if (!step) return null;

  const stageIndex = STAGES.findIndex(({ share }) => share === step.share);
  const progress =
    sessionDates.length > 0
      ? t("planner.refund.sessionProgress", {
          elapsed: sessionDates.filter((date) => date <= today).length,
          total: sessionDates.length,
        })
      : t("planner.refund.dayProgress", {
          elapsed: countDaysUntil(today, startDate) + 1,
          total: countDaysUntil(endDate, startDate) + 1,
        });
  const rule =
    balanceKRW > 0 || laterKRW > 0
      ? t(`invoice.settlement.rule.${step.share}`)
      : t(`planner.refund.share.${step.share}`);

  return (
    <Card variant="hero" gap="md">
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="heading">
            {joinParts([label, formatDate(month, "month")])}
          </Text>
          <Tag tone="primary" label={t("planner.refund.ifToday")} />
        </Row>
        <MoneyFigure amountKRW={Math.max(0, step.refundKRW)} />
        <Text variant="secondary" color="textMuted">
          {`${progress} ${rule}`}
        </Text>
      </Column>
      <SegmentBar
        segments={STAGES.map(({ weight }, index) => ({
          weight,
          color: index <= stageIndex ? "primary" : "neutralSoft",
        }))}
      />
      <Column gap="xs">
        <AmountRow isAmountBold label={t("planner.refund.amount")} amountKRW={estimate.amountKRW} />
        {laterKRW > 0 && (
          <AmountRow isAmountBold label={t("invoice.settlement.later")} amountKRW={laterKRW} />
        )}
        {balanceKRW !== 0 && (
          <AmountRow
            isAmountBold
            label={t(balanceKRW > 0 ? "planner.refund.unpaid" : "planner.refund.overpaid")}
            amountKRW={Math.abs(balanceKRW)}
          />
        )}
        {step.refundKRW < 0 && (
          <AmountRow isAmountBold label={t("planner.refund.owed")} amountKRW={-step.refundKRW} />
        )}
        <Row accessible wrap gap="md" justify="space-between">
          <Text variant="secondary" color="textMuted">
            {t("planner.refund.period")}
          </Text>
          <Text variant="secondary" weight="bold">
            {`${formatDate(startDate, "monthDay")} – ${formatDate(endDate, "monthDay")}`}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
