import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { BarChart } from "../../../components/charts/BarChart";
import { Card } from "../../../components/ui/Card";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { formatDate } from "../../../utils/dates";
import { formatCompactMoney, formatMoney } from "../../../utils/money";

interface MonthChartProps {
  totals: Schemas["BillingTotals"][];
  onSelectMonth: (month: string) => void;
}

export function MonthChart({ totals, onSelectMonth }: MonthChartProps) {
  const { t } = useTranslation();
  if (totals.every(({ billedKRW }) => billedKRW === 0)) return null;

  return (
    <Card gap="md" style={styles.card}>
      <Text role="heading" variant="heading">
        {t("billing.month.chart")}
      </Text>
      <BarChart
        label={t("billing.month.chart")}
        bars={totals.map(({ month, billedKRW, receivedKRW, overdueKRW, upcomingKRW }) => ({
          key: month,
          value: billedKRW,
          highlightedValue: receivedKRW > 0 ? billedKRW - overdueKRW - upcomingKRW : undefined,
          label: formatDate(month, "month"),
          valueLabel: formatCompactMoney(billedKRW),
          description: t("billing.month.chartBar", {
            month: formatDate(month, "yearMonth"),
            billed: formatMoney(billedKRW),
            received: formatMoney(receivedKRW),
          }),
        }))}
        onPressBar={onSelectMonth}
      />
      <Text variant="caption" color="textMuted">
        {t("billing.month.chartLegend")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.md } });
