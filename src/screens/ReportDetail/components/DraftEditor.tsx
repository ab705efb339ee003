import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { TextField } from "../../../components/forms/TextField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { ReportFiguresCard } from "../../../components/reports/ReportFiguresCard";
import { ReportTags } from "../../../components/reports/ReportTags";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { TextButton } from "../../../components/ui/TextButton";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { useSheet } from "../../../hooks/useSheet";
import { useDraftEditor } from "../useDraftEditor";

const LANGUAGES = ["ko", "en"] as const;

export function DraftEditor({ report }: { report: Schemas["Report"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useCurrentAcademy();
  const canSend = hasPermission("sendReports");
  const editor = useDraftEditor(report);
  const languageSheet = useSheet();
  const isEmpty = editor.body.trim() === "";

  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        fill={!canSend}
        variant={canSend ? "dashed" : "filled"}
        label={t("reports.editor.save")}
        disabled={isEmpty || !editor.isDirty}
        onPress={editor.saveDraft}
      />
      {canSend && (
        <Button
          fill
          label={t("reports.editor.send")}
          disabled={
            isEmpty || !report.isLinked || report.hasFamilyChanged === true || report.isOutdated
          }
          onPress={editor.confirmAndSend}
        />
      )}
    </Row>
  );

  return (
    <StackScreen
      title={t("reports.editor.title")}
      actions={
        <IconButton
          icon="trash-outline"
          label={t("reports.editor.delete")}
          onPress={editor.confirmAndDelete}
        />
      }
      footer={footer}
    >
      <ScrollContent>
        {!report.isLinked && (
          <Banner
            icon="link-outline"
            message={t("reports.editor.unlinked")}
            action={
              hasPermission("manageRoster") && (
                <TextButton
                  label={t("reports.editor.invite")}
                  onPress={() =>
                    navigation.navigate("RosterEntry", { rosterEntryId: report.rosterEntryId })
                  }
                />
              )
            }
          />
        )}
        {!canSend && (
          <Banner
            icon="information-circle"
            tone="neutral"
            message={t("myAcademy.ownerSendsReports")}
          />
        )}
        {report.hasFamilyChanged && (
          <Banner
            icon="alert-circle"
            message={t("reports.familyChanged.banner")}
            caption={t("reports.familyChanged.caption")}
          />
        )}
        {report.isOutdated && !report.hasFamilyChanged && (
          <Banner
            icon="alert-circle"
            message={t("reports.outdated.banner")}
            caption={t("reports.outdated.caption")}
            action={
              <TextButton
                label={t("reports.outdated.refresh")}
                disabled={isEmpty}
                onPress={editor.refreshDraft}
              />
            }
          />
        )}
        {report.isModelPending && (
          <Banner
            icon="sparkles"
            tone="secondary"
            message={t("reports.editor.modelPending")}
            caption={t("reports.editor.modelPendingCaption")}
          />
        )}
        <ReportFiguresCard {...report} caption={report.studentName} />
        <Row wrap gap="sm" justify="space-between">
          <Row wrap gap="xs">
            <ReportTags report={{ ...report, isAiDraft: editor.isAiDraft }} />
          </Row>
          <TextButton
            icon="refresh"
            label={t("reports.editor.regenerate")}
            onPress={languageSheet.open}
          />
        </Row>
        <TextField
          multiline
          isLabelHidden
          scrollEnabled={false}
          label={t("reports.editor.body")}
          hint={t("reports.editor.privacy")}
          error={isEmpty ? t("forms.required") : undefined}
          maxLength={fieldLimits.updateReportDraft.body}
          value={editor.body}
          onChange={editor.setBody}
          style={styles.body}
        />
      </ScrollContent>
      <OptionSheet
        {...languageSheet.props}
        title={t("reports.editor.regenerateTitle")}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`reports.editor.language.${value}`),
        }))}
        value={null}
        onChange={editor.regenerateDraft}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 380 } });
