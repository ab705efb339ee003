import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SessionKindTag } from "../../../components/attendance/SessionKindTag";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import { Text } from "../../../components/ui/Text";
import { isUnchecked, type RollCallStudent } from "../../../utils/attendance/rollCall";
import { formatClassTime } from "../../../utils/attendance/text";
import { formatDate } from "../../../utils/dates";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";

const STATUSES = ["present", "late", "absent"] as const;

interface RollCallSummaryProps {
  classSession: Schemas["ClassSession"];
  instructorNames: string[];
  students: RollCallStudent[];
}

export function RollCallSummary({ classSession, instructorNames, students }: RollCallSummaryProps) {
  const { t } = useTranslation();
  const studentStatuses = students.map(({ status }) => (status === "excused" ? "absent" : status));
  const statusCounts = STATUSES.map((status) => ({
    status,
    count: studentStatuses.filter((other) => other === status).length,
  }));
  const uncheckedCount = students.filter(({ status }) => isUnchecked(status)).length;
  const captionParts = [
    formatDate(classSession.date, "monthDayWeekday"),
    formatClassTime(classSession),
    ...instructorNames,
  ];

  return (
    <Card gap="sm">
      <Row wrap gap="sm">
        <Text variant="caption" color="textMuted">
          {captionParts.map(preventLineBreaks).join(" · ")}
        </Text>
        <SessionKindTag classSession={classSession} />
      </Row>
      {students.length > 0 && (
        <StatisticRow
          statistics={[
            ...statusCounts.map(({ status, count }) => ({
              label: t(`rollCall.mark.${status}`),
              value: String(count),
              color: `${PRESENCE_TILES[status].tone}Text` as const,
            })),
            { label: t("rollCall.unchecked"), value: String(uncheckedCount), color: "textMuted" },
          ]}
        />
      )}
    </Card>
  );
}
