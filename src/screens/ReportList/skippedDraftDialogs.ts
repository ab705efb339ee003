import { t } from "i18next";
import { formatStudentNames } from "../../components/reports/formatStudentNames";
import { showDialog } from "../../state/dialog";

/** For the drafts that were not sent because their student's linked family has changed. */
export async function showFamilyChangedDialog(studentNames: string[]): Promise<void> {
  await showDialog({
    title: t("reports.familyChanged.skippedTitle", { count: studentNames.length }),
    message: t("reports.familyChanged.skippedMessage", { names: formatStudentNames(studentNames) }),
    confirmLabel: t("common.confirm"),
    cancelLabel: null,
  });
}

/** For the drafts that were not sent because their figures are outdated. */
export function confirmRefresh(studentNames: string[]): Promise<boolean> {
  return showDialog({
    title: t("reports.familyChanged.skippedTitle", { count: studentNames.length }),
    message: t("reports.outdated.skippedMessage", { names: formatStudentNames(studentNames) }),
    confirmLabel: t("reports.outdated.refresh"),
    cancelLabel: t("common.close"),
  });
}
