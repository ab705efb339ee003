import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ScoreBadge } from "../../../components/grades/ScoreBadge";
import { TrendCard } from "../../../components/grades/TrendCard";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { formatDate } from "../../../utils/dates";
import { listScoreTrends } from "../../../utils/grades/scores";

const PAGE_SIZE = 20;

export function GradeHistory({ grades }: { grades: Schemas["Grade"][] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderGrade({ id, title, subject, date, score, max, comment }: Schemas["Grade"]) {
    const details = `${t(`domain.subject.${subject}`)} · ${formatDate(date, "fullDate")}`;
    return (
      <ListRow
        key={id}
        title={title}
        caption={comment === "" ? details : `${details}\n${comment}`}
        trailing={<ScoreBadge score={score} max={max} />}
      />
    );
  }

  return (
    <>
      {listScoreTrends(grades).map((trend) => (
        <TrendCard key={trend.latest.id} trend={trend} />
      ))}
      <Section
        title={t("grades.student.history")}
        action={{
          label: t("grades.student.manage"),
          onPress: () => navigation.navigate("GradeList"),
        }}
      >
        <Card variant="list">
          <ExpandableList items={grades} pageSize={PAGE_SIZE} renderItem={renderGrade} />
        </Card>
      </Section>
    </>
  );
}
