import { useTranslation } from "react-i18next";
import { RefusedGradeEdits } from "../../components/grades/RefusedGradeEdits";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useStudentGrades } from "../../hooks/api/useGrades";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { GradeHistory } from "./components/GradeHistory";
import { PendingGrades } from "./components/PendingGrades";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={140} />
    <ListCardShape />
  </>
);

export function StudentGradesScreen({ navigation, route }: ScreenProps<"StudentGrades">) {
  const { t } = useTranslation();
  const { rosterEntryId, studentName } = route.params;
  const { formatStudentName } = useStudentNames();
  const query = useStudentGrades(rosterEntryId);

  function openNewForm() {
    navigation.navigate("GradeForm", {
      rosterEntryIds: [rosterEntryId],
      subject: query.data?.items[0]?.subject,
    });
  }

  return (
    <StackScreen
      title={t("grades.student.title", { name: formatStudentName(rosterEntryId, studentName) })}
      footer={<Button icon="add" label={t("grades.enter")} onPress={openNewForm} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <RefusedGradeEdits />
        <PendingGrades rosterEntryId={rosterEntryId} dataUpdatedAt={query.dataUpdatedAt} />
        <QueryContent query={query} skeleton={SKELETON}>
          {({ items }) =>
            items.length > 0 ? (
              <GradeHistory grades={items} />
            ) : (
              <EmptyState
                title={t("grades.emptyTitle")}
                message={t("grades.student.emptyMessage")}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
