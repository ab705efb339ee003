import { t } from "i18next";
import { showDialog } from "../../state/dialog";

export function confirmSending(reportCount: number): Promise<boolean> {
  return showDialog({
    title: t("reports.send.confirmTitle", { count: reportCount }),
    message: t("reports.send.confirmMessage"),
    confirmLabel: t("reports.send.confirm"),
  });
}
