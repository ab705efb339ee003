import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { sumBy } from "../../../utils/collections";
import { calculateMonthlyFee, type CourseValues } from "../../../utils/listing/courseForm";
import { formatMoney } from "../../../utils/money";

function formatTotal(values: CourseValues): string {
  const feeKRW = calculateMonthlyFee(values);
  const extrasKRW = sumBy(values.extras, ({ amountKRW }) => amountKRW ?? 0);
  return feeKRW === null || Number.isNaN(extrasKRW) ? "—" : formatMoney(feeKRW + extrasKRW);
}

/** Also reports errors, because the field that has one can be scrolled out of view. */
export function CourseTotal() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useFormContext<CourseValues>();
  const totalText = useWatch({ control, compute: formatTotal });
  const { errors } = useFormState({ control });

  return (
    <Column gap="xs" style={styles.summary}>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" color="dangerText">
          {t("listing.courses.hasErrors")}
        </Text>
      )}
      <Row accessible gap="md" justify="space-between">
        <Text color="textMuted">{t("listing.courses.total")}</Text>
        <Text variant="title" isTabular>
          {totalText}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
