import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { formatDate } from "../../utils/dates";
import { Card } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Row } from "../ui/Flex";
import { StatisticRow } from "../ui/StatisticRow";
import { Text } from "../ui/Text";
import { PRESENCE_TILES } from "./presenceTiles";

interface MonthSummaryCardProps {
  month: string;
  summary: Schemas["AttendanceMonth"]["summary"];
}

export function MonthSummaryCard({ month, summary }: MonthSummaryCardProps) {
  const { t } = useTranslation();
  const { ratePercent, attendedCount, lateCount, scheduledCount } = summary;
  const statusCounts = [
    { status: "present", count: attendedCount - lateCount },
    { status: "late", count: lateCount },
    { status: "absent", count: summary.absentCount },
    { status: "excused", count: summary.excusedCount },
  ] as const;
  const otherCounts = (["unrecordedCount", "extraVisitCount"] as const)
    .filter((field) => summary[field] > 0)
    .map((field) => t(`attendance.calendar.${field}`, { count: summary[field] }));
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
        statistics={statusCounts.map(({ status, count }) => ({
          label: t(`attendance.presence.${status}`),
          value: String(count),
          color: count > 0 ? `${PRESENCE_TILES[status].tone}Text` : "textMuted",
        }))}
      />
      {otherCounts.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {otherCounts.join(" · ")}
        </Text>
      )}
    </Card>
  );
}
