import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { confirmOverwrite } from "../../components/reports/confirmOverwrite";
import { useGenerateReports, useSendReports } from "../../hooks/api/useReports";
import { useStudentNames } from "../../hooks/useStudentNames";
import { getLanguage } from "../../locales/i18n";
import { showDialog } from "../../state/dialog";
import { showErrorToast, showSuccessToast } from "../../state/toast";

const MAX_NAME_COUNT = 10;

/** Generates and sends the reports of `period` for many students. */
export function useReportBatch(period: string) {
  const { t } = useTranslation();
  const generateReports = useGenerateReports();
  const sendReports = useSendReports();
  const { formatStudentName } = useStudentNames();
  const request = { period, language: getLanguage() };

  /** Resolves to the number of replaced drafts. */
  async function confirmAndOverwrite(rosterEntryIds: string[]): Promise<number> {
    const title = t("reports.overwrite.batchTitle", { count: rosterEntryIds.length });
    if (!(await confirmOverwrite(title))) return 0;
    const { reportIds } = await generateReports.mutateAsync({
      ...request,
      rosterEntryIds,
      overwritesEdits: true,
    });
    return reportIds.length;
  }

  async function generateDrafts(rosterEntryIds: string[]) {
    const { reportIds, editedRosterEntryIds } = await generateReports.mutateAsync({
      ...request,
      rosterEntryIds,
    });
    const hasEditedDrafts = editedRosterEntryIds.length > 0;
    const count =
      reportIds.length + (hasEditedDrafts ? await confirmAndOverwrite(editedRosterEntryIds) : 0);
    if (count > 0) showSuccessToast(t("reports.generated", { count }));
    else if (!hasEditedDrafts) showErrorToast(t("reports.alreadySent"));
  }

  function formatNames(drafts: Schemas["ReportSummary"][]): string {
    const names = drafts
      .slice(0, MAX_NAME_COUNT)
      .map(({ rosterEntryId, studentName }) => formatStudentName(rosterEntryId, studentName))
      .join(", ");
    const otherCount = drafts.length - MAX_NAME_COUNT;
    return otherCount > 0 ? t("notices.form.namesAndOthers", { names, otherCount }) : names;
  }

  async function confirmAndRefresh(drafts: Schemas["ReportSummary"][]) {
    const isConfirmed = await showDialog({
      title: t("reports.familyChanged.skippedTitle", { count: drafts.length }),
      message: t("reports.outdated.skippedMessage", { names: formatNames(drafts) }),
      confirmLabel: t("reports.outdated.refresh"),
      cancelLabel: t("common.close"),
    });
    if (isConfirmed) await generateDrafts(drafts.map(({ rosterEntryId }) => rosterEntryId));
  }

  function showSkippedDrafts(drafts: Schemas["ReportSummary"][]) {
    const names = formatNames(drafts);
    return showDialog({
      title: t("reports.familyChanged.skippedTitle", { count: drafts.length }),
      message: t("reports.familyChanged.skippedMessage", { names }),
      confirmLabel: t("common.confirm"),
      cancelLabel: null,
    });
  }

  async function confirmAndSend(drafts: Schemas["ReportSummary"][]) {
    const isConfirmed = await showDialog({
      title: t("reports.send.confirmTitle", { count: drafts.length }),
      message: t("reports.send.confirmMessage"),
      confirmLabel: t("reports.send.confirm"),
    });
    if (!isConfirmed) return;
    const { sentCount, familyChangedReportIds, outdatedReportIds } = await sendReports.mutateAsync({
      reports: drafts.map(({ id, revision }) => ({ id, revision })),
    });
    if (sentCount > 0) showSuccessToast(t("reports.send.done", { count: sentCount }));
    const skippedDrafts = drafts.filter(({ id }) => familyChangedReportIds.includes(id));
    if (skippedDrafts.length > 0) await showSkippedDrafts(skippedDrafts);
    const outdatedDrafts = drafts.filter(({ id }) => outdatedReportIds.includes(id));
    if (outdatedDrafts.length > 0) await confirmAndRefresh(outdatedDrafts);
  }

  return { generateDrafts, confirmAndSend };
}
