import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Enrollment } from "../../types/household";
import { formatDate } from "../../utils/dates";
import { calculateHouseholdTotal, calculateTotalChange } from "../../utils/family/householdTotals";
import { formatSignedMoney, formatSignedPercent } from "../../utils/money";
import { MoneyFigure } from "../money/MoneyFigure";
import { Column, Row } from "../ui/Flex";
import { Tag, type TagProps } from "../ui/Tag";
import { Text } from "../ui/Text";

interface MonthTotalHeadlineProps {
  enrollments: Enrollment[];
  month: string;
}

/** A month's total and its change from the month before. */
export function MonthTotalHeadline({ enrollments, month }: MonthTotalHeadlineProps) {
  const { t } = useTranslation();

  function getChangeTag(): TagProps {
    const change = calculateTotalChange(enrollments, month);
    if (change.kind === "new") return { label: t("family.household.new"), tone: "primary" };
    if (change.kind === "unchanged") return { label: t("family.household.unchanged") };
    return {
      label: `${formatSignedMoney(change.amountKRW)} (${formatSignedPercent(change.ratio)})`,
      tone: change.amountKRW > 0 ? "accent" : "success",
    };
  }
  const changeTag = getChangeTag();

  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t("family.household.title", { month: formatDate(month, "month") })}
        </Text>
        <View
          accessible
          role="group"
          aria-label={t("family.household.changeLabel", { change: changeTag.label })}
        >
          <Tag {...changeTag} />
        </View>
      </Row>
      <MoneyFigure amountKRW={calculateHouseholdTotal(enrollments, month)} />
    </Column>
  );
}
