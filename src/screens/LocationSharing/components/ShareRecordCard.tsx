import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { formatInstant } from "../../../utils/dates";

function formatTimeRange(start: string, end: string): string {
  const startTime = formatInstant(start, "time");
  const endTime = formatInstant(end, "time");
  return startTime === endTime ? startTime : `${startTime} – ${endTime}`;
}

export function ShareRecordCard({ record }: { record: Schemas["LocationShareRecord"] }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="secondary" weight="semiBold">
          {formatInstant(record.startedAt, "monthDayWeekday")}
        </Text>
        <Text variant="caption" color="textMuted">
          {record.endedAt === null
            ? t("safety.audit.since", { time: formatInstant(record.startedAt, "time") })
            : formatTimeRange(record.startedAt, record.endedAt)}
        </Text>
      </Row>
      {record.viewers.length === 0 && (
        <Text variant="secondary" color="textMuted">
          {t("safety.audit.noViewers")}
        </Text>
      )}
      {record.viewers.map((viewer, index) => {
        const name = viewer.displayName ?? t("safety.audit.deletedViewer");
        return (
          <Row key={index} accessible gap="md">
            <Avatar name={name} size={40} />
            <Column fill>
              <Text weight="semiBold">{name}</Text>
              <Text variant="caption" color="textMuted">
                {formatTimeRange(viewer.firstViewedAt, viewer.lastViewedAt)}
              </Text>
            </Column>
            <Tag
              tone="primary"
              label={t("safety.audit.viewCount", { count: viewer.positionCount })}
            />
          </Row>
        );
      })}
    </Card>
  );
}
