import { useTranslation } from "react-i18next";
import { RefusedGradeEdits } from "../../components/grades/RefusedGradeEdits";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useAssessments } from "../../hooks/api/useGrades";
import { useQueuedEdits } from "../../hooks/api/useQueuedEdits";
import { useRoster } from "../../hooks/api/useRoster";
import type { ScreenProps } from "../../types/navigation";
import { applyAssessmentEdits, ASSESSMENT_OPERATION_IDS } from "../../utils/grades/edits";
import { AssessmentCard } from "./components/AssessmentCard";

export function GradeListScreen({ navigation }: ScreenProps<"GradeList">) {
  const { t } = useTranslation();
  const query = useAssessments();
  const edits = useQueuedEdits(ASSESSMENT_OPERATION_IDS, query.dataUpdatedAt);
  // Loads the roster now, so that the form opens at once and after the connection is lost.
  useRoster();

  function openNewForm() {
    navigation.navigate("GradeForm", { subject: query.data?.pages[0]?.items[0]?.subject });
  }

  return (
    <StackScreen
      title={t("grades.title")}
      footer={<Button icon="add" label={t("grades.enter")} onPress={openNewForm} />}
    >
      <PagedList
        query={query}
        applyEdits={(assessments) => applyAssessmentEdits(assessments, edits)}
        header={<RefusedGradeEdits />}
        skeleton={<TextCardShapes cardCount={4} />}
        emptyState={
          <EmptyState title={t("grades.emptyTitle")} message={t("grades.emptyMessage")} />
        }
        renderItem={(assessment) => <AssessmentCard assessment={assessment} />}
      />
    </StackScreen>
  );
}
