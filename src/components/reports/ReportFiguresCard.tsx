import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { SUBJECT_TILES } from "../../constants/domain";
import { formatDate } from "../../utils/dates";
import { ScoreChangeTag } from "../grades/ScoreChangeTag";
import { Card } from "../ui/Card";
import { Column } from "../ui/Flex";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Figures = Schemas["ReportFigures"];

interface ReportFiguresCardProps {
  period: string;
  caption: string;
  figures: Figures;
}

function AttendanceRow({ attendance }: Pick<Figures, "attendance">) {
  const { t } = useTranslation();
  const { ratePercent, attendedCount, scheduledCount, extraVisitCount } = attendance;
  const { excusedCount = 0, unrecordedCount = 0 } = attendance;
  const hasRate = ratePercent !== null;
  if (!hasRate && extraVisitCount === 0) return null;
  return (
    <ListRow
      leading={<IconTile icon="checkmark-circle" tone="success" />}
      title={t("reports.figures.attendance")}
      caption={
        hasRate
          ? t("reports.figures.attended", { attendedCount, count: scheduledCount })
          : t("reports.figures.noClasses")
      }
      tags={
        <>
          {excusedCount > 0 && (
            <Tag tone="secondary" label={t("reports.figures.excused", { count: excusedCount })} />
          )}
          {unrecordedCount > 0 && (
            <Tag label={t("attendance.calendar.unrecordedCount", { count: unrecordedCount })} />
          )}
        </>
      }
      trailing={
        <Text variant="title" isTabular>
          {hasRate ? `${ratePercent}%` : t("reports.figures.visits", { count: extraVisitCount })}
        </Text>
      }
    />
  );
}

export function ReportFiguresCard({ period, caption, figures }: ReportFiguresCardProps) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Column>
        <Text role="heading" variant="title">
          {formatDate(period, "yearMonth")}
        </Text>
        <Text variant="secondary" color="textMuted">
          {caption}
        </Text>
      </Column>
      <Column>
        <AttendanceRow attendance={figures.attendance} />
        {figures.subjects.map(({ subject, scoreCount, average, change }) => (
          <ListRow
            key={subject}
            leading={<IconTile {...SUBJECT_TILES[subject]} />}
            title={t("reports.figures.average", { subject: t(`domain.subject.${subject}`) })}
            caption={t("reports.figures.scoreCount", { count: scoreCount })}
            tags={change !== null && <ScoreChangeTag change={change} />}
            trailing={
              <Text variant="title" isTabular>
                {t("grades.points", { score: average })}
              </Text>
            }
          />
        ))}
      </Column>
    </Card>
  );
}
