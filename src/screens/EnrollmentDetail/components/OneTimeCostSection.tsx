import { useTranslation } from "react-i18next";
import {
  OneTimeCostSheet,
  type OneTimeCostTarget,
} from "../../../components/family/OneTimeCostSheet";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { Section } from "../../../components/ui/Section";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { getSignedAmount, isActiveInMonth } from "../../../utils/family/fees";

export function OneTimeCostSection({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const sheet = useRecordSheet<Pick<OneTimeCostTarget, "cost">>();
  const costs = enrollment.oneTimeCosts
    .filter(({ month }) => isActiveInMonth(enrollment, month))
    .reverse();

  return (
    <Section
      title={t("family.costs.title")}
      action={{ icon: "add", label: t("family.costs.add"), onPress: () => sheet.open({}) }}
    >
      {costs.length === 0 ? (
        <Footnote>{t("family.costs.empty")}</Footnote>
      ) : (
        <Card variant="list">
          {costs.map((cost) => (
            <AmountListRow
              key={cost.id}
              title={cost.label}
              caption={formatDate(cost.month, "yearMonth")}
              amountKRW={getSignedAmount(cost)}
              onPress={() => sheet.open({ cost })}
            />
          ))}
        </Card>
      )}
      {sheet.record && (
        <OneTimeCostSheet
          key={sheet.key}
          enrollment={enrollment}
          {...sheet.record}
          {...sheet.props}
        />
      )}
    </Section>
  );
}
