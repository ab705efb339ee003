import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { formatMoney } from "../../utils/money";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { AverageTag } from "./AverageTag";

/** A card's monthly total, with the course that it is for. */
export function AcademyPrice({ price }: { price: Schemas["AcademyPrice"] | null }) {
  const { t } = useTranslation();
  if (!price) {
    return (
      <Text variant="secondary" color="textMuted">
        {t("search.card.undisclosed")}
      </Text>
    );
  }

  const { course, subject } = price;
  const subjectName = subject ? t(`domain.subject.${subject}`) : "";
  return (
    <>
      <Row wrap style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.line}>
          {t("search.card.monthlyPrefix")}
          <Text variant="heading" isTabular style={styles.amount}>
            {formatMoney(course.monthlyTotalKRW)}
          </Text>
          {t("search.card.monthlySuffix")}
        </Text>
        <AverageTag price={price} />
      </Row>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {course.name.includes(subjectName) ? course.name : `${subjectName} · ${course.name}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.sm, marginBottom: 2 },
  line: { lineHeight: 26 },
  amount: { fontSize: 18, lineHeight: 26 },
});
