import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { invalidateQueries } from "../../../cache/queryClient";
import { TextField } from "../../../components/forms/TextField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { ReportFiguresCard } from "../../../components/reports/ReportFiguresCard";
import { ReportTextCard } from "../../../components/reports/ReportTextCard";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Section } from "../../../components/ui/Section";
import { useCorrectReport } from "../../../hooks/api/useReports";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { showDialog } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";

interface CorrectionEditorProps {
  report: Schemas["Report"];
  draft: NonNullable<Schemas["Report"]["correctionDraft"]>;
  onSent: () => void;
}

/** The family keeps reading the sent report until the correction is sent. */
export function CorrectionEditor({ report, draft, onSent }: CorrectionEditorProps) {
  const { t } = useTranslation();
  const correction = useCorrectReport(report.id);
  const [typedBody, setTypedBody] = useState<string | null>(null);
  const body = typedBody ?? draft.body;
  const isEmpty = body.trim() === "";
  const isUnchanged = !report.isOutdated && body.trim() === report.body;
  useDiscardGuard(body !== draft.body);

  async function confirmAndSend() {
    const isConfirmed = await showDialog({
      title: t("reports.correction.confirmTitle"),
      message: t("reports.correction.confirmMessage"),
      confirmLabel: t("reports.send.confirm"),
    });
    if (!isConfirmed) return;
    await correction.mutateAsync(
      { revision: report.revision, figures: draft.figures, body },
      // Shows the figures that changed during the review.
      { onError: () => void invalidateQueries(["report"]) },
    );
    showSuccessToast(t("reports.correction.done"));
    onSent();
  }

  return (
    <StackScreen
      title={t("reports.correction.title")}
      footer={
        <Button
          label={t("reports.correction.send")}
          disabled={isEmpty || isUnchanged}
          onPress={confirmAndSend}
        />
      }
    >
      <ScrollContent>
        {report.isOutdated && (
          <Banner icon="refresh" tone="primary" message={t("reports.correction.refreshed")} />
        )}
        <ReportFiguresCard {...report} figures={draft.figures} caption={report.studentName} />
        <TextField
          multiline
          isLabelHidden
          scrollEnabled={false}
          label={t("reports.editor.body")}
          hint={t("reports.correction.hint")}
          error={isEmpty ? t("forms.required") : undefined}
          maxLength={fieldLimits.correctReport.body}
          value={body}
          onChange={setTypedBody}
          style={styles.body}
        />
        {report.isOutdated && (
          <Section title={t("reports.correction.sentText")}>
            <ReportTextCard {...report} />
          </Section>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 380 } });
