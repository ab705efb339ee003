import { useTranslation } from "react-i18next";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import type { RootStackParamList } from "../../../types/navigation";
import type { Roster } from "../../../types/roster";
import { useGradeForm } from "../useGradeForm";
import { AssessmentFields } from "./AssessmentFields";
import { EntryProgress } from "./EntryProgress";
import { GradeRowList } from "./GradeRowList";
import { SharedAssessmentBanner } from "./SharedAssessmentBanner";

interface AssessmentFormProps {
  roster: Roster;
  params: RootStackParamList["GradeForm"];
}

export function AssessmentForm({ roster, params }: AssessmentFormProps) {
  const { t } = useTranslation();
  const { form, saveAssessment, confirmAndDelete } = useGradeForm(roster, params);
  const { assessment } = params;
  return (
    <StackScreen
      title={t(assessment ? "grades.form.editTitle" : "grades.enter")}
      actions={
        assessment &&
        !assessment.isShared && (
          <IconButton
            icon="trash-outline"
            label={t("grades.form.delete")}
            onPress={() => confirmAndDelete(assessment)}
          />
        )
      }
      footer={
        <>
          <EntryProgress control={form.control} />
          <Button label={t("common.save")} onPress={saveAssessment} />
        </>
      }
    >
      <GradeRowList
        form={form}
        roster={roster}
        header={
          assessment?.isShared ? (
            <SharedAssessmentBanner assessment={assessment} />
          ) : (
            <AssessmentFields control={form.control} />
          )
        }
      />
    </StackScreen>
  );
}
