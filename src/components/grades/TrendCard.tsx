import { useTranslation } from "react-i18next";
import { roundToTenth, type ScoreTrend } from "../../utils/grades/scores";
import { Card } from "../ui/Card";
import { Figure } from "../ui/Figure";
import { Row } from "../ui/Flex";
import { Text } from "../ui/Text";
import { ScoreChangeTag } from "./ScoreChangeTag";
import { TrendChart } from "./TrendChart";

export function TrendCard({
  trend: { latest, points },
  caption,
}: {
  trend: ScoreTrend;
  caption?: string;
}) {
  const { t } = useTranslation();
  const previous = points.at(-2);
  return (
    <Card variant="hero" gap="xs">
      <Text role="heading" variant="heading">
        {t("grades.trend.latestScore", { subject: t(`domain.subject.${latest.subject}`) })}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
      <Row wrap gap="sm" justify="space-between">
        <Figure value={String(latest.score)} unit={t("grades.outOf", { max: latest.max })} />
        {previous && <ScoreChangeTag change={roundToTenth(latest.percent - previous.percent)} />}
      </Row>
      {previous && <TrendChart points={points} highlightedGradeId={latest.id} />}
    </Card>
  );
}
