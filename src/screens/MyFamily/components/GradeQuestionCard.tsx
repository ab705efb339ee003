import { useTranslation } from "react-i18next";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { ListRow } from "../../../components/ui/ListRow";
import { enqueueEdit } from "../../../sync/editQueue";
import type { Child } from "../../../types/household";
import { formatSubjectName } from "../../../utils/family/childNames";

const GRADES_BY_ANSWER = {
  preschool: { yes: "elementary1", no: "preschool" },
  graduate: { yes: "adult", no: "high3" },
} as const;

/** Asks for the grade of a child whom a new school year cannot advance by itself. */
export function GradeQuestionCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const question = child.grade === "preschool" ? "preschool" : "graduate";

  function saveAnswer(answer: "yes" | "no") {
    const body = { grade: GRADES_BY_ANSWER[question][answer] };
    enqueueEdit({
      operationId: "updateChild",
      input: { path: { childId: child.id }, body },
      label: child.name,
    });
  }

  return (
    <Card gap="xs">
      <ListRow
        leading={<ChildAvatar child={child} />}
        title={t(`planner.newYear.${question}.question`, { name: formatSubjectName(child.name) })}
      />
      <Row gap="sm">
        {(["no", "yes"] as const).map((answer) => (
          <Button
            key={answer}
            fill
            variant="dashed"
            label={t(`planner.newYear.${question}.${answer}`)}
            onPress={() => saveAnswer(answer)}
          />
        ))}
      </Row>
    </Card>
  );
}
