import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PendingTag } from "../../../components/edits/PendingTag";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import type { RosterEntry } from "../../../types/roster";

const PRESCHOOL_ANSWERS = ["preschool", "elementary1"] as const;
const GRADUATE_ANSWERS = ["high3", "adult"] as const;

interface GradeQuestionCardProps {
  entry: RosterEntry;
  title: string;
  onAnswer: (grade: Schemas["ChildGrade"]) => void;
}

export function GradeQuestionCard({ entry, title, onAnswer }: GradeQuestionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGraduate = GRADUATE_ANSWERS.some((grade) => grade === entry.grade);
  const answers = isGraduate ? GRADUATE_ANSWERS : PRESCHOOL_ANSWERS;

  return (
    <Card gap="xs">
      <ListRow
        leading={<Avatar name={entry.name} />}
        title={title}
        caption={t(`rosterRecord.grades.${isGraduate ? "graduateQuestion" : "preschoolQuestion"}`)}
        trailing={entry.hasPendingEdit && <PendingTag />}
      />
      <ChipSelect<Schemas["ChildGrade"]>
        layout="segments"
        label={title}
        options={answers.map((value) => ({ value, label: t(`rosterRecord.grades.${value}`) }))}
        value={entry.needsGradeConfirmation ? null : entry.grade}
        onChange={onAnswer}
      />
      {isGraduate && (
        <TextButton
          icon="exit-outline"
          label={t("rosterRecord.status.submit.withdrawn")}
          onPress={() =>
            navigation.navigate("RosterStatus", { rosterEntryId: entry.id, status: "withdrawn" })
          }
        />
      )}
    </Card>
  );
}
