import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import { showErrorToast } from "../../state/toast";
import type { RootStackParamList } from "../../types/navigation";
import { splitFeeItems } from "../../utils/family/enrollmentForms";
import { pickChangedFields } from "../../utils/pickChangedFields";
import { createDefaultValues, parseDetails, type EnrollmentValues } from "./enrollmentValues";

export function useEnrollmentForm(params: RootStackParamList["EnrollmentForm"]) {
  const { t } = useTranslation();
  const { childId, enrollmentId, savedValues = {}, initialValues, refusedEditId } = params;
  const form = useForm<EnrollmentValues>({ defaultValues: createDefaultValues(params) });
  const submitEdit = useSubmitEdit(form.formState.isDirty, refusedEditId);

  function saveEnrollment(values: EnrollmentValues) {
    const details = parseDetails(values, params);
    const { label } = details;

    if (enrollmentId) {
      const path = { childId, enrollmentId };
      const body = pickChangedFields(savedValues, details);
      submitEdit({ operationId: "updateEnrollment", input: { path, body }, label });
    } else {
      const id = initialValues?.id ?? randomUUID();
      const body = { id, ...details, ...splitFeeItems(values.items, details.startMonth) };
      submitEdit({ operationId: "createEnrollment", input: { path: { childId }, body }, label });
    }
  }

  // The invalid field may be scrolled out of view.
  const reportInvalidInput = () => showErrorToast(t("family.enrollment.checkInput"));

  return { form, saveEnrollment: form.handleSubmit(saveEnrollment, reportInvalidInput) };
}
