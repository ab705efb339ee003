import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { formatDate } from "../../utils/dates";
import { Card } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Row } from "../ui/Flex";
import { StatisticRow } from "../ui/StatisticRow";
import { Text } from "../ui/Text";

const STATISTICS = [
  { status: "present", field: "attendedCount", color: "successText" },
  { status: "absent", field: "absentCount", color: "dangerText" },
  { status: "excused", field: "excusedCount", color: "secondaryText" },
  { status: "extraVisit", field: "extraVisitCount", color: "primaryText" },
] as const;

interface MonthSummaryCardProps {
  month: string;
  summary: Schemas["AttendanceMonth"]["summary"];
}

export function MonthSummaryCard({ month, summary }: MonthSummaryCardProps) {
  const { t } = useTranslation();
  const { ratePercent, attendedCount, scheduledCount } = summary;
  return (
    <Card variant="hero" gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {t("attendance.calendar.rate", { month: formatDate(month, "month") })}
        </Text>
        <Text variant="caption" color="textMuted">
          {ratePercent === null
            ? t("attendance.calendar.noClassDays")
            : t("attendance.calendar.attendedCount", { count: scheduledCount, attendedCount })}
        </Text>
      </Row>
      {ratePercent === null ? (
        <Figure isCentered value="—" />
      ) : (
        <Figure isCentered value={String(ratePercent)} unit="%" />
      )}
      <StatisticRow
        statistics={STATISTICS.map(({ status, field, color }) => ({
          label: t(`attendance.calendar.status.${status}`),
          value: String(summary[field]),
          color: summary[field] > 0 ? color : "textMuted",
        }))}
      />
    </Card>
  );
}
