import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RequestBody, Schemas } from "../../api/types";
import { useSubmitEdit } from "../../hooks/useSubmitEdit";
import type { RootStackParamList } from "../../types/navigation";
import { showErrorToast } from "../../state/toast";
import { getSeoulMonth } from "../../utils/dates";
import {
  createFeeItemValues,
  parseFeeItems,
  type FeeItemValues,
} from "../../utils/family/enrollmentForms";
import { pickChangedFields } from "../../utils/pickChangedFields";

export interface EnrollmentValues extends Omit<
  Required<RequestBody<"updateEnrollment">>,
  "subject"
> {
  subject: Schemas["Subject"] | null;
  items: FeeItemValues[];
}

export function useEnrollmentForm(params: RootStackParamList["EnrollmentForm"]) {
  const { t } = useTranslation();
  const { childId, enrollmentId, savedValues = {}, initialValues, refusedEditId } = params;
  const form = useForm<EnrollmentValues>({
    defaultValues: {
      academyId: null,
      label: "",
      subject: null,
      startMonth: getSeoulMonth(),
      endMonth: null,
      items: [createFeeItemValues(t("family.fees.tuition"))],
      ...savedValues,
      ...initialValues,
    },
  });
  const submitEdit = useSubmitEdit(form.formState.isDirty, refusedEditId);

  function saveEnrollment(values: EnrollmentValues) {
    const { academyId, subject, startMonth, endMonth } = values;
    if (subject === null) return;
    const label = values.label.trim();
    const details = { academyId, label, subject, startMonth, endMonth };

    if (enrollmentId) {
      const path = { childId, enrollmentId };
      const body = pickChangedFields(savedValues, details);
      submitEdit({ operationId: "updateEnrollment", input: { path, body }, label });
    } else {
      const body = {
        ...details,
        id: initialValues?.id ?? randomUUID(),
        items: parseFeeItems(values.items),
      };
      submitEdit({ operationId: "createEnrollment", input: { path: { childId }, body }, label });
    }
  }

  // The invalid field may be scrolled out of view.
  const reportInvalidInput = () => showErrorToast(t("family.enrollment.checkInput"));

  return { form, saveEnrollment: form.handleSubmit(saveEnrollment, reportInvalidInput) };
}
