import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { IconTile } from "../../../components/ui/IconTile";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { Touchable } from "../../../components/ui/Touchable";
import { SUBJECT_TILES } from "../../../constants/domain";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { formatHours, MINUTES_PER_HOUR } from "../../../utils/directory/courses";
import { calculateCourseTotal, type DraftCourse } from "../../../utils/listing/courseDraft";
import { formatMoney } from "../../../utils/money";

const TONES_BY_CHANGE = { added: "success", edited: "warning", deleted: "danger" } as const;

interface DraftCourseCardProps {
  course: DraftCourse;
  onEdit: () => void;
  onRevert: () => void;
}

export function DraftCourseCard({ course, onEdit, onRevert }: DraftCourseCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { change, storedTotalKRW, monthlyMinutes } = course;
  const totalKRW = calculateCourseTotal(course);
  const extrasKRW = totalKRW - course.monthlyFeeKRW;
  const details = [
    !course.isRegular && t("academyDetail.irregularCourse"),
    ...course.gradeBands.map((band) => t(`domain.gradeBand.${band}`)),
    monthlyMinutes && formatHours(monthlyMinutes / MINUTES_PER_HOUR),
    extrasKRW > 0 && t("academyDetail.extrasIncluded", { amount: formatMoney(extrasKRW) }),
  ].filter(Boolean);

  return (
    <Card variant="list">
      <Touchable disabled={change === "deleted"} onPress={onEdit} style={styles.row}>
        <IconTile {...SUBJECT_TILES[course.subjects[0] ?? "other"]} />
        <Column fill>
          <Text weight="semiBold">{course.name}</Text>
          <Row wrap style={styles.amounts}>
            <Text variant="heading" color="primaryText" isTabular>
              {formatMoney(totalKRW)}
            </Text>
            {storedTotalKRW !== null && storedTotalKRW !== totalKRW && (
              <Text variant="caption" color="textMuted" isTabular>
                {t("listing.courses.previousAmount", { amount: formatMoney(storedTotalKRW) })}
              </Text>
            )}
          </Row>
          {details.length > 0 && (
            <Text variant="caption" color="textMuted">
              {details.join(" · ")}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {change && (
        <Row justify="space-between" style={styles.change}>
          <Tag tone={TONES_BY_CHANGE[change]} label={t(`listing.courses.change.${change}`)} />
          <TextButton label={t("common.undo")} onPress={onRevert} />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  amounts: { columnGap: SPACE.sm },
  change: { borderTopWidth: 1, borderTopColor: colors.neutralSoft },
}));
