import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { AmountRow } from "../../../components/money/AmountRow";
import { Column } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { formatSido } from "../../../utils/directory/regions";
import { formatNumber } from "../../../utils/money";

/** The area's average with what it covers. Renders nothing for an area with no average. */
export function AverageComparison({ price }: { price: Schemas["AcademyPrice"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { average, subject, gradeBand } = price;
  if (!average) return null;

  const scope = [
    formatSido(average.areaName),
    gradeBand && t(`domain.gradeBand.${gradeBand}`),
    subject ? t(`domain.subject.${subject}`) : t("academyDetail.allSubjects"),
  ]
    .filter(Boolean)
    .join(" ");

  return (
    <Column gap="xs" style={styles.average}>
      <AmountRow
        isAmountBold
        label={t("academyDetail.average", { scope, sampleSize: formatNumber(average.sampleSize) })}
        amountKRW={average.averageKRW}
      />
      {average.level === "sigungu" && (
        <Text variant="caption" color="textMuted">
          {t("academyDetail.districtFallback")}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  average: {
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
