import { useTranslation } from "react-i18next";
import type { ResponseBody, Schemas } from "../../../api/types";
import { TrendChart } from "../../../components/grades/TrendChart";
import { Card } from "../../../components/ui/Card";
import { Figure } from "../../../components/ui/Figure";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { SUBJECT_TILES } from "../../../constants/domain";
import { formatDate } from "../../../utils/dates";
import { listScoreTrends } from "../../../utils/grades/scores";

interface GradeContentProps {
  grade: Schemas["Grade"];
  childName: string;
  recentScores: ResponseBody<"listRecentScores">["items"];
}

export function GradeContent({ grade, childName, recentScores }: GradeContentProps) {
  const { t } = useTranslation();
  const trend = listScoreTrends(recentScores).find(
    ({ latest }) => latest.academyId === grade.academyId && latest.subject === grade.subject,
  );
  const subject = t(`domain.subject.${grade.subject}`);

  return (
    <>
      <Card variant="hero" gap="md" align="center">
        <IconTile {...SUBJECT_TILES[grade.subject]} size={56} />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {grade.title}
          </Text>
          <Text
            variant="secondary"
            color="textMuted"
            align="center"
          >{`${childName} · ${grade.academyName}`}</Text>
        </Column>
        {grade.score !== null && (
          <Figure
            isCentered
            value={String(grade.score)}
            unit={t("grades.outOf", { max: grade.max })}
          />
        )}
        <Row wrap gap="xs" justify="center">
          <Tag label={subject} />
          <Tag label={formatDate(grade.date, "fullDate")} />
        </Row>
      </Card>
      {grade.comment !== "" && (
        <Card variant="hero" gap="sm">
          <Text role="heading" variant="heading">
            {t("grades.comment")}
          </Text>
          <Text selectable>{grade.comment}</Text>
        </Card>
      )}
      {trend && trend.points.length > 1 && (
        <Card variant="hero" gap="sm">
          <Text role="heading" variant="heading">
            {t("grades.trend.title", { subject })}
          </Text>
          <TrendChart points={trend.points} highlightedGradeId={grade.id} />
        </Card>
      )}
    </>
  );
}
