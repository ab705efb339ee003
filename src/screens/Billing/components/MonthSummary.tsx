import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { FeeGroup } from "../../../components/billing/FeeGroup";
import { FeeRow } from "../../../components/billing/FeeRow";
import { SegmentBar } from "../../../components/charts/SegmentBar";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Card } from "../../../components/ui/Card";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Column, Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import type { MonthFilter } from "../../../utils/billing/monthRows";

const STATISTICS = [
  ["paid", "successText"],
  ["overdue", "dangerText"],
  ["upcoming", "textMuted"],
] as const;

interface MonthSummaryProps {
  totals: Schemas["BillingTotals"];
  overdueKRW: number;
  /** What is unpaid from earlier months, which the lists include. */
  arrearsKRW: number;
  rowCounts: Map<MonthFilter, number>;
  value: MonthFilter | null;
  onChange: (filter: MonthFilter) => void;
}

export function MonthSummary({
  totals,
  overdueKRW,
  arrearsKRW,
  rowCounts,
  value,
  onChange,
}: MonthSummaryProps) {
  const { t } = useTranslation();
  const { billedKRW, receivedKRW, refundedKRW, refundDueKRW, unknownCount } = totals;
  const unpaidKRW = totals.overdueKRW + totals.upcomingKRW;
  const settledKRW = billedKRW - unpaidKRW;
  const optionalRows = [
    { label: t("billing.month.overdue"), amountKRW: overdueKRW },
    { label: t("invoice.refunded"), amountKRW: refundedKRW },
    { label: t("invoice.refundDue"), amountKRW: refundDueKRW },
    { label: t("billing.month.arrears"), amountKRW: arrearsKRW },
  ].filter(({ amountKRW }) => amountKRW > 0);

  return (
    <Column gap="md" style={styles.summary}>
      <Card variant="hero" gap="md">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="heading">
            {t("invoice.received")}
          </Text>
          {billedKRW > 0 && (
            <Tag
              tone="success"
              label={t("billing.month.share", {
                percent: Math.floor((settledKRW * 100) / billedKRW),
              })}
            />
          )}
        </Row>
        <MoneyFigure amountKRW={receivedKRW} />
        <SegmentBar
          segments={[
            { weight: settledKRW, color: "successText" },
            { weight: overdueKRW, color: "dangerText" },
            { weight: unpaidKRW - overdueKRW, color: "neutralSoft" },
          ]}
        />
        <StatisticRow
          statistics={STATISTICS.map(([filter, color]) => ({
            label: t(`billing.month.filter.${filter}`),
            value: t("billing.month.studentCount", { count: rowCounts.get(filter) ?? 0 }),
            color,
          }))}
        />
        <FeeGroup>
          <FeeRow label={t("invoice.billed")} amountKRW={billedKRW} />
          {optionalRows.map((row) => (
            <FeeRow key={row.label} {...row} />
          ))}
        </FeeGroup>
      </Card>
      {unknownCount > 0 && (
        <Footnote>{t("billing.month.unknownAmounts", { count: unknownCount })}</Footnote>
      )}
      <ChipSelect
        layout="scroll"
        label={t("billing.month.filterLabel")}
        options={[...rowCounts].map(([filter, count]) => ({
          value: filter,
          label: `${t(`billing.month.filter.${filter}`)} ${count}`,
        }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACE.md } });
