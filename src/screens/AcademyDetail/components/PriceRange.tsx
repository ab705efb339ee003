import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { RangeBar } from "../../../components/charts/RangeBar";
import { Column } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { formatApproximateMoney, formatCourseRate } from "../../../utils/directory/priceText";
import { formatSido } from "../../../utils/directory/regions";
import { formatMoney, formatNumber } from "../../../utils/money";

function roundToHundred(amountKRW: number): number {
  return Math.round(amountKRW / 100) * 100;
}

/** The price within its area's range. Renders nothing for an area with no average. */
export function PriceRange({ price }: { price: Schemas["AcademyPrice"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { comparison, course, subject, gradeBand } = price;
  if (!comparison) return null;

  const { basis, amountKRW, area } = comparison;
  const scope = [
    formatSido(area.areaName),
    gradeBand && t(`domain.gradeBand.${gradeBand}`),
    subject ? t(`domain.subject.${subject}`) : t("academyDetail.allSubjects"),
  ];
  const amount = basis === "hourly" ? formatCourseRate(course) : formatMoney(amountKRW);
  const notes = [
    t("academyDetail.range.usual", {
      low: formatApproximateMoney(roundToHundred(area.usualLowKRW)),
      high: formatMoney(roundToHundred(area.usualHighKRW)),
    }),
    comparison.differencePercent === null && t("academyDetail.range.checkHours"),
    area.level === "sigungu" && t("academyDetail.districtFallback"),
  ];

  return (
    <Column gap="sm" style={styles.container}>
      <Text variant="caption" weight="semiBold" color="textMuted">
        {t(`academyDetail.range.${basis}`, {
          scope: scope.filter(Boolean).join(" "),
          sampleSize: formatNumber(area.sampleSize),
        })}
      </Text>
      <RangeBar
        range={[area.lowKRW, area.highKRW]}
        band={[area.usualLowKRW, area.usualHighKRW]}
        marker={{ value: amountKRW, label: t("academyDetail.range.academy", { amount }) }}
        reference={{
          value: area.averageKRW,
          label: t("academyDetail.range.average", {
            amount: formatApproximateMoney(area.averageKRW),
          }),
        }}
      />
      <Text variant="caption" color="textMuted">
        {notes.filter(Boolean).join(" ")}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
