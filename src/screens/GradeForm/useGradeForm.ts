import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useListing } from "../../hooks/api/useListing";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import type { RootStackParamList } from "../../types/navigation";
import { confirmDeletion } from "../../state/dialog";
import type { Roster } from "../../types/roster";
import { getSeoulDate } from "../../utils/dates";
import {
  convertRowsToGrades,
  createSavedRows,
  selectRows,
  type GradeFormValues,
} from "../../utils/grades/form";
import { parseScore } from "../../utils/grades/scores";

type GradeFormParams = RootStackParamList["GradeForm"];

function getInitialValues(
  { entries }: Roster,
  { assessment, subject, rosterEntryIds = [] }: GradeFormParams,
): GradeFormValues {
  if (!assessment) {
    return {
      title: "",
      subject: subject ?? null,
      date: getSeoulDate(),
      max: "100",
      rows: selectRows([], entries, rosterEntryIds),
    };
  }
  return {
    title: assessment.title,
    subject: assessment.subject,
    date: assessment.date,
    max: String(assessment.max),
    rows: createSavedRows(entries, assessment.grades),
  };
}

export function useGradeForm(roster: Roster, params: GradeFormParams) {
  const { t } = useTranslation();
  const { id: academyId } = useCurrentAcademy();
  const { subjects = [] } = useListing().data ?? {};
  const onlySubject = subjects.length === 1 ? subjects[0] : undefined;
  const form = useForm<GradeFormValues>({
    defaultValues: getInitialValues(roster, { ...params, subject: params.subject ?? onlySubject }),
    mode: "onChange",
  });
  const submitEdit = useSubmitEdit(form.formState.isDirty, params.refusedEditId);

  const saveAssessment = form.handleSubmit(({ title, subject, date, rows, ...values }) => {
    const max = parseScore(values.max);
    if (subject === null || max === null) return;
    submitEdit({
      operationId: "saveAssessment",
      label: title,
      input: {
        path: { academyId, assessmentId: params.assessment?.id ?? randomUUID() },
        body: { title: title.trim(), subject, date, max, grades: convertRowsToGrades(rows) },
      },
    });
  });

  async function confirmAndDelete({ id, title }: Schemas["Assessment"]) {
    const isConfirmed = await confirmDeletion({
      title: t("grades.form.deleteTitle"),
      message: t("grades.form.deleteMessage"),
    });
    if (!isConfirmed) return;
    submitEdit({
      operationId: "deleteAssessment",
      label: title,
      input: { path: { academyId, assessmentId: id } },
    });
  }

  return { form, saveAssessment, confirmAndDelete };
}
