import { useTranslation } from "react-i18next";
import { ClassSessionRow } from "../../../components/family/ClassSessionRow";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useFamilyClassSessions, useFamilySchedule } from "../../../hooks/api/useFamilyPlanner";
import { useToday } from "../../../hooks/time/useToday";
import { ClassTag } from "./ClassTag";

export function TodayClasses() {
  const { t } = useTranslation();
  const { query, schedule } = useFamilySchedule();

  return (
    <Section title={t("studentHome.todayClasses")}>
      {schedule ? (
        <ClassList hasAcademy={schedule.enrollments.length + schedule.linkedSchedules.length > 0} />
      ) : (
        <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />
      )}
    </Section>
  );
}

function ClassList({ hasAcademy }: { hasAcademy: boolean }) {
  const { t } = useTranslation();
  const { classSessions } = useFamilyClassSessions([useToday()]);
  const emptyReason = hasAcademy ? "noClass" : "noAcademy";

  return (
    <Card variant="list">
      {classSessions.map((classSession, index) => (
        <ClassSessionRow
          key={index}
          classSession={classSession}
          stateTag={<ClassTag classSession={classSession} />}
        />
      ))}
      {classSessions.length === 0 && (
        <ListRow
          leading={<IconTile icon={hasAcademy ? "sunny" : "school"} tone="accent" />}
          title={t(`studentHome.${emptyReason}.title`)}
          caption={t(`studentHome.${emptyReason}.message`)}
        />
      )}
    </Card>
  );
}
