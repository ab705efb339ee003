import { useTranslation } from "react-i18next";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { useSession } from "../../state/session";
import { showErrorToast } from "../../state/toast";
import type { EnrollmentDraft } from "../../types/household";

/** The state of an EnrollmentChildSheet. `chooseChild` signs a guest in before it opens the sheet. */
export function useEnrollmentChildSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const requireSignIn = useRequireSignIn();
  const sheet = useRecordSheet<EnrollmentDraft>();

  async function chooseChild(draft: EnrollmentDraft) {
    const role = (await requireSignIn())?.role;
    if (role === "student") showErrorToast(t("academyDetail.enrollment.parentsOnly"));
    else if (role) sheet.open(draft);
  }

  return { canEnroll: session?.role !== "student", chooseChild, sheet };
}
