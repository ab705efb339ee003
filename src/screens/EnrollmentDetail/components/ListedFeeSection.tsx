import { useTranslation } from "react-i18next";
import { AmountRow } from "../../../components/money/AmountRow";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { useCurrentMonth } from "../../../hooks/time/useCurrentMonth";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { clampMonth } from "../../../utils/family/fees";
import { calculateRecurringTotal } from "../../../utils/family/householdTotals";
import { joinParts } from "../../../utils/joinParts";
import { formatMoney } from "../../../utils/money";

/** The directory's fee for the enrollment's course, beside what the family pays. */
export function ListedFeeSection({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const month = clampMonth(enrollment, useCurrentMonth());
  if (!enrollment.listedFee) return null;

  const { source, sourceDate, monthlyFeeKRW, monthlyTotalKRW } = enrollment.listedFee;
  const extrasKRW = monthlyTotalKRW - monthlyFeeKRW;
  const dateText =
    sourceDate && t("planner.listedFee.date", { date: formatDate(sourceDate, "fullDate") });
  return (
    <Section
      title={t(source === "owner" ? "planner.listedFee.published" : "planner.listedFee.registered")}
    >
      <Card gap="sm">
        <Text variant="secondary" weight="semiBold">
          {joinParts([enrollment.courseName, dateText])}
        </Text>
        <Column>
          <AmountRow
            isAmountBold
            label={t("planner.listedFee.total")}
            amountKRW={monthlyTotalKRW}
          />
          {extrasKRW > 0 && (
            <Text variant="caption" color="textMuted" align="right">
              {t("planner.listedFee.parts", {
                fee: formatMoney(monthlyFeeKRW),
                extras: formatMoney(extrasKRW),
              })}
            </Text>
          )}
        </Column>
        <AmountRow
          isAmountBold
          label={t("planner.listedFee.own")}
          amountKRW={calculateRecurringTotal([enrollment], month)}
        />
        <Footnote>{t("planner.listedFee.note")}</Footnote>
      </Card>
    </Section>
  );
}
