import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { IconTile } from "../../../components/ui/IconTile";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { SUBJECT_TILES } from "../../../constants/domain";
import { formatDate } from "../../../utils/dates";
import type { ListedAssessment } from "../../../utils/grades/edits";
import { summarizeScores } from "../../../utils/grades/scores";

export function AssessmentCard({ assessment }: { assessment: ListedAssessment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, subject, date, max, grades, hasPendingEdit } = assessment;
  const summary = summarizeScores(grades.map(({ score }) => score));
  const details = [
    t(`domain.subject.${subject}`),
    formatDate(date, "monthDay"),
    t("grades.studentCount", { count: grades.length }),
  ];

  return (
    <Touchable onPress={() => navigation.navigate("GradeForm", { assessment })}>
      <Card gap="md">
        <Row gap="md">
          <IconTile {...SUBJECT_TILES[subject]} />
          <Column fill>
            <Text weight="semiBold">{title}</Text>
            <Row wrap gap="xs">
              <Text variant="caption" color="textMuted">
                {details.join(" · ")}
              </Text>
              {hasPendingEdit && <PendingTag />}
            </Row>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        {summary && (
          <StatisticRow
            statistics={[
              { label: t("grades.average"), value: String(summary.average), color: "primaryText" },
              { label: t("grades.highest"), value: String(summary.highest) },
              { label: t("grades.lowest"), value: String(summary.lowest) },
              { label: t("grades.max"), value: String(max), color: "textMuted" },
            ]}
          />
        )}
      </Card>
    </Touchable>
  );
}
