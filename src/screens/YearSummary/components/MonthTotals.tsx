import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SegmentBar } from "../../../components/charts/SegmentBar";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { calculateHouseholdTotal } from "../../../utils/family/householdTotals";
import { formatMoney } from "../../../utils/money";

export function MonthTotals({
  enrollments,
  months,
}: {
  enrollments: Enrollment[];
  months: string[];
}) {
  const { t } = useTranslation();
  const totals = months.map((month) => ({
    month,
    totalKRW: calculateHouseholdTotal(enrollments, month),
  }));
  const maxKRW = Math.max(...totals.map(({ totalKRW }) => totalKRW));

  return (
    <Section title={t("planner.year.byMonth")}>
      <Card gap="md">
        {totals.map(({ month, totalKRW }) => (
          <Row key={month} accessible gap="sm">
            <Text variant="secondary" color="textMuted" style={styles.month}>
              {formatDate(month, "month")}
            </Text>
            <Column fill>
              <SegmentBar
                segments={[
                  { weight: totalKRW, color: "primary" },
                  { weight: maxKRW - totalKRW, color: "neutralSoft" },
                ]}
              />
            </Column>
            <Text
              variant="secondary"
              weight="semiBold"
              align="right"
              isTabular
              style={styles.amount}
            >
              {formatMoney(totalKRW)}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ month: { minWidth: 36 }, amount: { minWidth: 96 } });
