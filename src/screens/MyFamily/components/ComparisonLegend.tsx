import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LineLegend } from "../../../components/charts/ReferenceLine";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import type { ColorName } from "../../../constants/theme";
import { useColors } from "../../../hooks/useColors";
import type { NeighborhoodComparison } from "../../../utils/family/householdTotals";
import { formatMoney } from "../../../utils/money";

interface ComparisonLegendProps {
  comparison: NeighborhoodComparison;
  totalKRW: number;
}

/** Names the average, and the parts of this month's bar if only one of them is compared. */
export function ComparisonLegend({ comparison, totalKRW }: ComparisonLegendProps) {
  const { t } = useTranslation();
  const { comparedEnrollments, comparedKRW, averageKRW } = comparison;
  const areaNames = new Set(comparedEnrollments.map(({ average }) => average?.areaName));

  return (
    <Column gap="xs">
      {totalKRW !== comparedKRW && (
        <BarLegend
          color="primary"
          label={t("family.average.comparedPart", { amount: formatMoney(comparedKRW) })}
        />
      )}
      <LineLegend
        label={t("family.average.line", {
          area: [...areaNames].join("·"),
          amount: formatMoney(averageKRW),
        })}
      />
      {totalKRW > comparedKRW && (
        <BarLegend
          color="primarySoft"
          label={t("family.average.otherPart", { amount: formatMoney(totalKRW - comparedKRW) })}
        />
      )}
    </Column>
  );
}

function BarLegend({ color, label }: { color: ColorName; label: string }) {
  const colors = useColors();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="tag" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 14, height: 10, borderRadius: 3 } });
