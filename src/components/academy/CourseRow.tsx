import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { formatHours, getListedHours } from "../../utils/directory/courses";
import { formatCourseRate } from "../../utils/directory/priceText";
import { formatMoney } from "../../utils/money";
import { CheckMark } from "../ui/CheckMark";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface CourseRowProps {
  course: Schemas["Course"];
  isSelected: boolean;
  onPress: () => void;
}

export function CourseRow({ course, isSelected, onPress }: CourseRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hours = getListedHours(course);
  const hoursText = hours !== null && formatHours(hours, course.areMinutesEstimated);
  const rate = formatCourseRate(course);
  const extrasKRW = course.monthlyTotalKRW - course.monthlyFeeKRW;
  const details = [
    !course.isRegular && t("academyDetail.irregularCourse"),
    hoursText &&
      (course.isRegular ? t("academyDetail.monthlyHours", { hours: hoursText }) : hoursText),
    rate && t("academyDetail.hourlyRate", { rate }),
  ].filter(Boolean);

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <CheckMark isChecked={isSelected} />
      <Column fill>
        <Row gap="md" align="flex-start" justify="space-between">
          <Text weight="semiBold">{course.name}</Text>
          <Text variant="heading" isTabular style={styles.amount}>
            {formatMoney(course.monthlyTotalKRW)}
          </Text>
        </Row>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted">
            {details.join(" · ")}
          </Text>
        )}
        {extrasKRW > 0 && (
          <Text variant="caption" color="textMuted">
            {t("academyDetail.extrasIncluded", { amount: formatMoney(extrasKRW) })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.neutralSoft,
  },
  amount: { flexShrink: 0 },
}));
