import { useTranslation } from "react-i18next";
import { BarChart, type Bar } from "../../../components/charts/BarChart";
import { Column } from "../../../components/ui/Flex";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import {
  calculateHouseholdTotal,
  getTrendMonths,
  type NeighborhoodComparison,
} from "../../../utils/family/householdTotals";
import { formatCompactMoney, formatMoney } from "../../../utils/money";
import { ComparisonLegend } from "./ComparisonLegend";

interface HouseholdChartProps {
  enrollments: Enrollment[];
  currentMonth: string;
  comparison: NeighborhoodComparison;
  onPressMonth: (month: string) => void;
}

export function HouseholdChart({
  enrollments,
  currentMonth,
  comparison,
  onPressMonth,
}: HouseholdChartProps) {
  const { t } = useTranslation();
  const { comparedEnrollments, comparedKRW, averageKRW } = comparison;
  const hasAverage = comparedEnrollments.length > 0;

  function createBar(month: string): Bar {
    const totalKRW = calculateHouseholdTotal(enrollments, month);
    // The strong color marks the part of this month's total that the average line covers.
    const comparableKRW = hasAverage ? Math.min(comparedKRW, totalKRW) : totalKRW;
    return {
      key: month,
      value: totalKRW,
      label: formatDate(month, "month"),
      valueLabel: formatCompactMoney(totalKRW),
      description: t("family.household.barLabel", {
        month: formatDate(month, "yearMonth"),
        amount: formatMoney(totalKRW),
      }),
      highlightedValue: month === currentMonth ? comparableKRW : undefined,
    };
  }

  return (
    <Column>
      {hasAverage && (
        <ComparisonLegend
          comparison={comparison}
          totalKRW={calculateHouseholdTotal(enrollments, currentMonth)}
        />
      )}
      <BarChart
        label={t("family.household.chart")}
        bars={getTrendMonths(currentMonth).map(createBar)}
        referenceValue={hasAverage ? averageKRW : undefined}
        onPressBar={onPressMonth}
      />
    </Column>
  );
}
