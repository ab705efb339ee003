import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Footnote } from "../../../components/ui/Footnote";
import { IconButton } from "../../../components/ui/IconButton";
import type { MessageParamList } from "../../../navigation/groups/message";
import type { Roster } from "../../../types/roster";
import { useGradeForm } from "../useGradeForm";
import { AssessmentFields } from "./AssessmentFields";
import { EntryProgress } from "./EntryProgress";
import { GradeRowsSection } from "./GradeRowsSection";

interface AssessmentFormProps {
  roster: Roster;
  params: MessageParamList["GradeForm"];
}

export function AssessmentForm({ roster, params }: AssessmentFormProps) {
  const { t } = useTranslation();
  const { form, saveAssessment, confirmAndDelete } = useGradeForm(roster, params);
  const { assessment } = params;
  return (
    <FormProvider {...form}>
      <StackScreen
        title={t(assessment ? "grades.form.editTitle" : "grades.enter")}
        actions={
          assessment && (
            <IconButton
              icon="trash-outline"
              label={t("grades.form.delete")}
              onPress={() => confirmAndDelete(assessment)}
            />
          )
        }
        footer={
          <>
            <EntryProgress />
            <Button label={t("common.save")} onPress={saveAssessment} />
          </>
        }
      >
        <ScrollContent>
          <AssessmentFields />
          <GradeRowsSection roster={roster} />
          <Footnote icon="lock-closed-outline">{t("grades.form.footnote")}</Footnote>
        </ScrollContent>
      </StackScreen>
    </FormProvider>
  );
}
