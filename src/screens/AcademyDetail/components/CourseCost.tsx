import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AverageTag } from "../../../components/academy/AverageTag";
import { AmountRow } from "../../../components/money/AmountRow";
import { Figure } from "../../../components/ui/Figure";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import {
  formatExtraLabel,
  formatHours,
  getListedHours,
  roundHours,
} from "../../../utils/directory/courses";
import { formatMoney, formatNumber } from "../../../utils/money";
import { AverageComparison } from "./AverageComparison";

interface CourseCostProps {
  course: Schemas["Course"];
  /** Given when `course` is the representative course. */
  price: Schemas["AcademyPrice"] | null;
}

export function CourseCost({ course, price }: CourseCostProps) {
  const { t } = useTranslation();
  const hours = getListedHours(course);
  // Rounded hours are marked approximate, because the product shown would not equal the fee.
  const feeLabel =
    hours === null
      ? t("academyDetail.feeWithoutHours")
      : t("academyDetail.feeWithRate", {
          rate: formatMoney(course.monthlyFeeKRW / hours),
          hours: formatHours(hours, course.areMinutesEstimated || roundHours(hours) !== hours),
        });

  return (
    <Column gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading">{course.name}</Text>
        {price && <AverageTag price={price} />}
        {!course.isRegular && <Tag tone="warning" label={t("academyDetail.irregularCourse")} />}
      </Row>
      {/* An irregular course's fee may cover one session or several months. */}
      <Figure
        value={formatNumber(course.monthlyTotalKRW)}
        unit={t(course.isRegular ? "academyDetail.perMonthUnit" : "forms.currencyUnit")}
      />
      <Column gap="xs">
        <AmountRow isAmountBold label={feeLabel} amountKRW={course.monthlyFeeKRW} />
        {course.extras.map((extra, index) => (
          <AmountRow
            isAmountBold
            key={index}
            label={formatExtraLabel(extra.label)}
            amountKRW={extra.amountKRW}
          />
        ))}
      </Column>
      {price && <AverageComparison price={price} />}
    </Column>
  );
}
