import { t } from "i18next";
import { showDialog } from "../../state/dialog";
import { formatDate } from "../../utils/dates";
import { formatStudentNames } from "./formatStudentNames";

export function confirmSending(period: string, studentNames: string[]): Promise<boolean> {
  const summary = `${formatDate(period, "month")} · ${formatStudentNames(studentNames)}`;
  return showDialog({
    title: t("reports.send.confirmTitle", { count: studentNames.length }),
    message: `${summary}\n${t("reports.send.confirmMessage")}`,
    confirmLabel: t("reports.send.confirm"),
  });
}
