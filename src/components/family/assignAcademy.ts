import { t } from "i18next";
import { showSuccessToast } from "../../state/toast";
import { enqueueEdit } from "../../sync/editQueue";
import type { Enrollment } from "../../types/household";

/** Makes the linked academy's classes and invoices replace the enrollment's typed ones. */
export function assignAcademy({ id, childId, label }: Enrollment, academyId: string): void {
  const path = { childId, enrollmentId: id };
  enqueueEdit({ operationId: "updateEnrollment", input: { path, body: { academyId } }, label });
  showSuccessToast(t("planner.duplicate.merged"));
}
