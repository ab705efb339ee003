import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useAcademy } from "../../hooks/api/useAcademies";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import type { RootStackParamList } from "../../types/navigation";
import { confirmDeletion } from "../../state/dialog";
import type { Roster } from "../../types/roster";
import { getSeoulDate } from "../../utils/dates";
import { findAssessmentChanges } from "../../utils/grades/changes";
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
  { subject, rosterEntryIds = [], ...params }: GradeFormParams,
): GradeFormValues {
  const assessment = params.initialValues ?? params.assessment;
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
  // The public listing, because an instructor may not call getListing.
  const { subjects = [] } = useAcademy(academyId).data ?? {};
  const onlySubject = subjects.length === 1 ? subjects[0] : undefined;
  const form = useForm<GradeFormValues>({
    defaultValues: getInitialValues(roster, params),
    mode: "onChange",
  });
  // The listing can load after the roster, when the form is already open.
  useEffect(() => {
    if (onlySubject && form.getValues("subject") === null) form.setValue("subject", onlySubject);
  }, [onlySubject, form]);
  // A grade whose student the initial roster lacked has no row, and must not count as removed.
  const [initialEntryIds] = useState(() => new Set(roster.entries.map(({ id }) => id)));
  const submitEdit = useSubmitEdit(form.formState.isDirty, params.refusedEditId);

  const saveAssessment = form.handleSubmit(({ title, subject, date, rows, ...values }) => {
    const max = parseScore(values.max);
    if (subject === null || max === null) return;
    const { assessment, initialValues } = params;
    const path = { academyId, assessmentId: (assessment ?? initialValues)?.id ?? randomUUID() };
    const body = { title: title.trim(), subject, date, max, grades: convertRowsToGrades(rows) };
    if (assessment) {
      const grades = assessment.grades.filter(({ rosterEntryId }) =>
        initialEntryIds.has(rosterEntryId),
      );
      const changes = findAssessmentChanges({ ...assessment, grades }, body);
      submitEdit({ operationId: "updateAssessment", label: title, input: { path, body: changes } });
    } else {
      submitEdit({ operationId: "saveAssessment", label: title, input: { path, body } });
    }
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
