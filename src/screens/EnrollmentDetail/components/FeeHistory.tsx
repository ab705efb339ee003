import { useTranslation } from "react-i18next";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { Card } from "../../../components/ui/Card";
import { Section } from "../../../components/ui/Section";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { getFeePeriods, sumFeeItems, type FeePeriod } from "../../../utils/family/fees";

interface FeeHistoryProps {
  enrollment: Enrollment;
  onPressPeriod: (month: string) => void;
}

export function FeeHistory({ enrollment, onPressPeriod }: FeeHistoryProps) {
  const { t } = useTranslation();

  function renderPeriod({ month, items }: FeePeriod) {
    return (
      <AmountListRow
        key={month}
        title={t("family.enrollment.fromMonth", { month: formatDate(month, "yearMonth") })}
        caption={items.map((item) => item.label).join(", ")}
        amountKRW={sumFeeItems(items)}
        onPress={() => onPressPeriod(month)}
      />
    );
  }

  return (
    <Section title={t("family.fees.history")}>
      <Card variant="list">{getFeePeriods(enrollment).reverse().map(renderPeriod)}</Card>
    </Section>
  );
}
