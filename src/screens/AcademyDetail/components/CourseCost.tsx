import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AverageTag } from "../../../components/academy/AverageTag";
import { AmountRow } from "../../../components/money/AmountRow";
import { Figure } from "../../../components/ui/Figure";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { formatExtraLabel, formatHours, getListedHours } from "../../../utils/directory/courses";
import { formatCourseRate } from "../../../utils/directory/priceText";
import { formatNumber } from "../../../utils/money";
import { PriceRange } from "./PriceRange";

interface CourseCostProps {
  course: Schemas["Course"];
  /** Given when `course` is the representative course. */
  price: Schemas["AcademyPrice"] | null;
}

export function CourseCost({ course, price }: CourseCostProps) {
  const { t } = useTranslation();
  const hours = getListedHours(course);
  const feeLabel =
    hours === null
      ? t("academyDetail.feeWithoutHours")
      : t("academyDetail.feeWithRate", {
          rate: formatCourseRate(course),
          hours: formatHours(hours, course.areMinutesEstimated),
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
      {price && <PriceRange price={price} />}
    </Column>
  );
}
