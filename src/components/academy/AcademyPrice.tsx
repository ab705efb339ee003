import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { formatHours, getListedHours } from "../../utils/directory/courses";
import { formatUsualRange } from "../../utils/directory/priceText";
import { formatMoney } from "../../utils/money";
import { Row } from "../ui/Flex";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { AverageTag } from "./AverageTag";

/** A card's monthly total and hours, or the neighborhood's usual range for an unknown price. */
export function AcademyPrice({ academy }: { academy: Schemas["AcademyCard"] }) {
  const { t } = useTranslation();
  const { price, usualRange } = academy;
  if (!price) {
    return (
      <Row wrap justify="space-between" style={styles.row}>
        <Text variant="secondary" color="textMuted">
          {t("search.card.undisclosed")}
        </Text>
        {usualRange && <Tag label={formatUsualRange(usualRange, academy.type)} />}
      </Row>
    );
  }

  const { course, subject } = price;
  const hours = getListedHours(course);
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.line}>
        {subject && academy.subjects.length > 1 && `${t(`domain.subject.${subject}`)} `}
        {t("search.card.monthlyPrefix")}
        <Text variant="heading" isTabular style={styles.amount}>
          {formatMoney(course.monthlyTotalKRW)}
        </Text>
        {t("search.card.monthlySuffix")}
        {hours !== null && ` ${formatHours(hours, course.areMinutesEstimated)}`}
      </Text>
      <AverageTag price={price} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.sm, rowGap: 2 },
  line: { lineHeight: 26 },
  amount: { fontSize: 18, lineHeight: 26 },
});
