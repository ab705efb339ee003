import { t } from "i18next";
import { showDialog } from "../../state/dialog";

const MAX_NAME_COUNT = 10;

function formatNames(studentNames: string[]): string {
  const names = studentNames.slice(0, MAX_NAME_COUNT).join(", ");
  const otherCount = studentNames.length - MAX_NAME_COUNT;
  return otherCount > 0 ? t("notices.form.namesAndOthers", { names, otherCount }) : names;
}

/** For the drafts that were not sent because their student's linked family has changed. */
export async function showFamilyChangedDialog(studentNames: string[]): Promise<void> {
  await showDialog({
    title: t("reports.familyChanged.skippedTitle", { count: studentNames.length }),
    message: t("reports.familyChanged.skippedMessage", { names: formatNames(studentNames) }),
    confirmLabel: t("common.confirm"),
    cancelLabel: null,
  });
}

/** For the drafts that were not sent because their figures are outdated. */
export function confirmRefresh(studentNames: string[]): Promise<boolean> {
  return showDialog({
    title: t("reports.familyChanged.skippedTitle", { count: studentNames.length }),
    message: t("reports.outdated.skippedMessage", { names: formatNames(studentNames) }),
    confirmLabel: t("reports.outdated.refresh"),
    cancelLabel: t("common.close"),
  });
}
