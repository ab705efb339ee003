import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { RefusedRosterEdits } from "../../components/roster/RefusedRosterEdits";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Banner } from "../../components/ui/Banner";
import { EmptyState } from "../../components/ui/EmptyState";
import { useRoster } from "../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../hooks/useStudentNames";
import { enqueueEdit } from "../../sync/editQueue";
import type { RosterEntry } from "../../types/roster";
import { GradeQuestionCard } from "./components/GradeQuestionCard";

export function RosterGradesScreen() {
  const { t } = useTranslation();
  const { id: academyId } = useCurrentAcademy();
  const { query, roster } = useRoster();
  const { formatStudentName } = useStudentNames();
  // An answered card stays listed, so that the next one does not move under the finger.
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);
  const entries =
    roster?.entries.filter(
      (entry) => entry.needsGradeConfirmation || answeredIds.includes(entry.id),
    ) ?? [];

  function saveGrade({ id, name }: RosterEntry, grade: Schemas["ChildGrade"]) {
    setAnsweredIds([...answeredIds, id]);
    enqueueEdit({
      operationId: "updateRosterEntry",
      input: { path: { academyId, rosterEntryId: id }, body: { grade } },
      label: name,
    });
  }

  function renderQuestions() {
    if (entries.length === 0) return <EmptyState title={t("rosterRecord.grades.done")} />;
    return (
      <>
        <Banner icon="school" tone="primary" message={t("rosterRecord.grades.caption")} />
        {entries.map((entry) => (
          <GradeQuestionCard
            key={entry.id}
            entry={entry}
            title={formatStudentName(entry.id, entry.name)}
            onAnswer={(grade) => saveGrade(entry, grade)}
          />
        ))}
      </>
    );
  }

  return (
    <StackScreen title={t("rosterRecord.grades.title")}>
      <ScrollContent onRefresh={query.refetch}>
        <RefusedRosterEdits />
        <QueryContent query={query} skeleton={<ListCardShape />}>
          {renderQuestions}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
