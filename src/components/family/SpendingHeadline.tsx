import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Enrollment } from "../../types/household";
import { formatDate } from "../../utils/dates";
import { calculateSpending, calculateSpendingChange } from "../../utils/family/spending";
import { formatSignedMoney, formatSignedPercent } from "../../utils/money";
import { MoneyFigure } from "../money/MoneyFigure";
import { Column, Row } from "../ui/Flex";
import { Tag, type TagProps } from "../ui/Tag";
import { Text } from "../ui/Text";

interface SpendingHeadlineProps {
  enrollments: Enrollment[];
  month: string;
}

/** A month's total and its change from the month before. */
export function SpendingHeadline({ enrollments, month }: SpendingHeadlineProps) {
  const { t } = useTranslation();

  function getChangeTag(): TagProps {
    const change = calculateSpendingChange(enrollments, month);
    if (change.kind === "new") return { label: t("family.spending.new"), tone: "primary" };
    if (change.kind === "unchanged") return { label: t("family.spending.unchanged") };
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
          {t("family.spending.title", { month: formatDate(month, "month") })}
        </Text>
        <View
          accessible
          role="group"
          aria-label={t("family.spending.changeLabel", { change: changeTag.label })}
        >
          <Tag {...changeTag} />
        </View>
      </Row>
      <MoneyFigure amountKRW={calculateSpending(enrollments, month)} />
    </Column>
  );
}
