import { PendingTag } from "../../../components/edits/PendingTag";
import { ScoreBadge } from "../../../components/grades/ScoreBadge";
import { Card } from "../../../components/ui/Card";
import { ListRow } from "../../../components/ui/ListRow";
import { useStoredAssessments } from "../../../hooks/api/useGrades";
import { useQueuedEdits } from "../../../hooks/api/useQueuedEdits";
import { formatDate } from "../../../utils/dates";
import { applyAssessmentEdits, ASSESSMENT_OPERATION_IDS } from "../../../utils/grades/edits";

interface PendingGradesProps {
  rosterEntryId: string;
  dataUpdatedAt: number;
}

/** The student's grades that wait in the edit queue. */
export function PendingGrades({ rosterEntryId, dataUpdatedAt }: PendingGradesProps) {
  const edits = useQueuedEdits(ASSESSMENT_OPERATION_IDS, dataUpdatedAt);
  const assessments = applyAssessmentEdits(useStoredAssessments(edits), edits);
  return assessments.map(({ id, title, date, max, grades, hasPendingEdit }) => {
    const grade = grades.find((candidate) => candidate.rosterEntryId === rosterEntryId);
    if (!grade || !hasPendingEdit) return null;
    return (
      <Card key={id} variant="list">
        <ListRow
          title={title}
          caption={formatDate(date, "fullDate")}
          tags={<PendingTag />}
          trailing={<ScoreBadge score={grade.score} max={max} />}
        />
      </Card>
    );
  });
}
