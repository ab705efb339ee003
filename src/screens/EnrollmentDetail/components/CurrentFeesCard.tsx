import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { AmountRow } from "../../../components/money/AmountRow";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { SUBJECT_TILES } from "../../../constants/domain";
import { useCurrentMonth } from "../../../hooks/time/useCurrentMonth";
import type { Enrollment } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { formatEnrollmentAverage } from "../../../utils/family/enrollmentText";
import {
  clampMonth,
  getMonthlyItems,
  getOneTimeCosts,
  getSignedAmount,
  sumFeeItems,
} from "../../../utils/family/fees";

/** The fees of this month, or of the nearest month in which the enrollment is active. */
export function CurrentFeesCard({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { academyId, subject } = enrollment;
  const month = clampMonth(enrollment, useCurrentMonth());
  const monthlyItems = getMonthlyItems(enrollment, month);
  const items = [...monthlyItems, ...getOneTimeCosts(enrollment, month)];

  return (
    <Card variant="hero" gap="md">
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="heading">
            {t("family.fees.monthTitle", { month: formatDate(month, "yearMonth") })}
          </Text>
          <Row gap="xs">
            {enrollment.hasPendingEdit && <PendingTag />}
            <Tag label={t(`domain.subject.${subject}`)} {...SUBJECT_TILES[subject]} />
          </Row>
        </Row>
        <MoneyFigure amountKRW={sumFeeItems(items)} />
      </Column>
      <Column gap="xs">
        {items.map((item, index) => (
          <AmountRow
            key={index}
            label={`${item.label} · ${t(index < monthlyItems.length ? "family.fees.monthly" : "family.fees.oneTime")}`}
            amountKRW={getSignedAmount(item)}
          />
        ))}
      </Column>
      <Footnote icon="analytics-outline">{formatEnrollmentAverage(enrollment)}</Footnote>
      {academyId !== null && (
        <LinkRow
          icon="school-outline"
          label={t("family.enrollment.viewAcademy")}
          onPress={() => navigation.navigate("AcademyDetail", { academyId })}
        />
      )}
    </Card>
  );
}
