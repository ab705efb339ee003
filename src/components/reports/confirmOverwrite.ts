import { t } from "i18next";
import { showDialog } from "../../state/dialog";

/** Resolves to whether the user agrees to replace edited drafts with generated ones. */
export function confirmOverwrite(title: string): Promise<boolean> {
  return showDialog({
    title,
    message: t("reports.overwrite.message"),
    confirmLabel: t("reports.overwrite.confirm"),
    cancelLabel: t("reports.overwrite.keep"),
    isDestructive: true,
  });
}

/** Resolves to whether the user agrees to replace a text that was saved during their edit. */
export function confirmConflictOverwrite(): Promise<boolean> {
  return showDialog({
    title: t("reports.overwrite.conflictTitle"),
    message: t("reports.overwrite.conflictMessage"),
    confirmLabel: t("reports.overwrite.confirm"),
    isDestructive: true,
  });
}
