import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { confirmOverwrite } from "../../components/reports/confirmOverwrite";
import { confirmSending } from "../../components/reports/confirmSending";
import { useGenerateReports, useSendReports } from "../../hooks/api/useReports";
import { useStudentNames } from "../../hooks/useStudentNames";
import { getLanguage } from "../../locales/i18n";
import { showErrorToast, showSuccessToast } from "../../state/toast";
import { confirmRefresh, showFamilyChangedDialog } from "./skippedDraftDialogs";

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

  function listNames(drafts: Schemas["ReportSummary"][]): string[] {
    return drafts.map((draft) => formatStudentName(draft.rosterEntryId, draft.studentName));
  }

  async function confirmAndSend(drafts: Schemas["ReportSummary"][]) {
    if (!(await confirmSending(period, listNames(drafts)))) return;
    const { sentCount, familyChangedReportIds, outdatedReportIds } = await sendReports.mutateAsync({
      reports: drafts.map(({ id, revision }) => ({ id, revision })),
    });
    if (sentCount > 0) showSuccessToast(t("reports.send.done", { count: sentCount }));

    const skippedDrafts = drafts.filter(({ id }) => familyChangedReportIds.includes(id));
    if (skippedDrafts.length > 0) await showFamilyChangedDialog(listNames(skippedDrafts));
    const outdatedDrafts = drafts.filter(({ id }) => outdatedReportIds.includes(id));
    if (outdatedDrafts.length > 0 && (await confirmRefresh(listNames(outdatedDrafts)))) {
      await generateDrafts(outdatedDrafts.map(({ rosterEntryId }) => rosterEntryId));
    }
  }

  return { generateDrafts, confirmAndSend };
}
