import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import {
  confirmConflictOverwrite,
  confirmOverwrite,
} from "../../components/reports/confirmOverwrite";
import { confirmSending } from "../../components/reports/confirmSending";
import {
  useDeleteReportDraft,
  useFetchLatestReport,
  useGenerateReports,
  useSendReports,
  useUpdateReportDraft,
} from "../../hooks/api/useReports";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { confirmDeletion, showDialog } from "../../state/dialog";
import { showSuccessToast } from "../../state/toast";

interface TypedDraft extends Pick<Schemas["Report"], "body" | "isAiDraft"> {
  /** The stored text that `body` is meant to replace. */
  savedBody: string;
}

/** Shows the server's text until the director types. After that, a refetch does not replace it. */
export function useDraftEditor(report: Schemas["Report"]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fetchLatestReport = useFetchLatestReport(report.id);
  const updateDraft = useUpdateReportDraft(report.id);
  const deleteDraft = useDeleteReportDraft(report.id);
  const generateReports = useGenerateReports();
  const sendReports = useSendReports();
  const [typedDraft, setTypedDraft] = useState<TypedDraft | null>(null);
  const { body, isAiDraft } = typedDraft ?? report;
  const savedBody = typedDraft?.savedBody ?? report.body;
  const normalizedBody = body.trim().normalize("NFC");
  const isDirty = normalizedBody !== report.body;
  const allowLeaving = useDiscardGuard(isDirty);

  function closeEditor() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  /** Resolves to null when the user declines to replace a text that another member has saved. */
  async function storeDraft(options?: { refreshesFigures: boolean }) {
    const latestReport = await fetchLatestReport();
    const hasConflict =
      latestReport.isEdited && ![savedBody, normalizedBody].includes(latestReport.body);
    if (hasConflict && !(await confirmConflictOverwrite())) return null;

    const storedReport = await updateDraft.mutateAsync({ body, isAiDraft, ...options });
    setTypedDraft((draft) => draft && { ...draft, savedBody: normalizedBody });
    return storedReport;
  }

  async function saveDraft() {
    if (await storeDraft()) showSuccessToast(t("common.saved"));
  }

  async function confirmAndSend() {
    if (!(await confirmSending(report.period, [report.studentName]))) return;
    const storedReport = isDirty ? await storeDraft() : report;
    if (!storedReport) return;
    const { id, revision } = storedReport;
    const { sentCount } = await sendReports.mutateAsync({ reports: [{ id, revision }] });
    // The refetch then shows the cause: the report was already sent, or the link has changed.
    if (sentCount === 0) return;
    showSuccessToast(t("reports.send.done", { count: sentCount }));
    closeEditor();
  }

  async function regenerateDraft(language: Schemas["Language"]) {
    const overwritesEdits = isDirty || report.isEdited;
    if (overwritesEdits && !(await confirmOverwrite(t("reports.overwrite.title")))) return;
    const { reportIds } = await generateReports.mutateAsync({
      period: report.period,
      rosterEntryIds: [report.rosterEntryId],
      language,
      overwritesEdits,
    });
    setTypedDraft(null);
    if (reportIds.length > 0) showSuccessToast(t("reports.generated", { count: 1 }));
  }

  /** Applies the current records, and keeps an edited text. */
  async function refreshDraft() {
    if (!isDirty && !report.isEdited) return regenerateDraft(report.language);
    if (!(await storeDraft({ refreshesFigures: true }))) return;
    setTypedDraft(null);
    await showDialog({
      title: t("reports.outdated.keptTitle"),
      message: t("reports.outdated.keptMessage"),
      confirmLabel: t("common.confirm"),
      cancelLabel: null,
    });
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t("reports.editor.deleteTitle"),
    });
    if (!isConfirmed) return;
    await deleteDraft.mutateAsync();
    closeEditor();
  }

  return {
    body,
    isAiDraft,
    isDirty,
    setBody: (text: string) => setTypedDraft({ body: text, isAiDraft, savedBody }),
    saveDraft,
    confirmAndSend,
    regenerateDraft,
    refreshDraft,
    confirmAndDelete,
  };
}
