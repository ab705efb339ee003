import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { Banner } from "../../../components/ui/Banner";
import { Card } from "../../../components/ui/Card";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import { useWithdrawAbsenceReport } from "../../../hooks/api/useAbsenceReports";
import { useSheet } from "../../../hooks/useSheet";
import { showDialog } from "../../../state/dialog";
import { formatAbsenceReport, formatSessionStart } from "../../../utils/attendance/text";

type ChildSession = Schemas["ChildSession"];

interface SessionPickerProps {
  classSessions: ChildSession[];
  selectedSession: ChildSession | undefined;
  onChange: (classSession: ChildSession) => void;
}

function describeSession({ childName, academyName, className }: ChildSession): string {
  return `${childName} · ${academyName} · ${className}`;
}

/** The session to report on, with its earlier report. */
export function SessionPicker({ classSessions, selectedSession, onChange }: SessionPickerProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const nextSessions = classSessions
    .filter((first) => first === classSessions.find(({ childId }) => childId === first.childId))
    .sort((first, second) => first.childName.localeCompare(second.childName));

  return (
    <>
      {nextSessions.length > 1 && (
        <ChipSelect
          label={t("absenceReports.form.child")}
          options={nextSessions.map((value) => ({ value, label: value.childName }))}
          value={nextSessions.find(({ childId }) => childId === selectedSession?.childId) ?? null}
          onChange={onChange}
        />
      )}
      <Card variant="list">
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={
            selectedSession
              ? formatSessionStart(selectedSession)
              : t("absenceReports.form.chooseSession")
          }
          caption={
            selectedSession
              ? describeSession(selectedSession)
              : t("absenceReports.form.chooseSessionCaption")
          }
          onPress={sheet.open}
        />
      </Card>
      {selectedSession && <SentReport classSession={selectedSession} />}
      <OptionSheet
        title={t("absenceReports.form.chooseSession")}
        options={classSessions.map((value) => ({
          value,
          label: formatSessionStart(value),
          caption: describeSession(value),
        }))}
        value={selectedSession ?? null}
        onChange={onChange}
        {...sheet.props}
      />
    </>
  );
}

function SentReport({
  classSession: { id, childId, date, report },
}: {
  classSession: ChildSession;
}) {
  const { t } = useTranslation();
  const withdrawReport = useWithdrawAbsenceReport();
  if (!report) return null;

  async function confirmAndWithdraw() {
    const isConfirmed = await showDialog({
      title: t("absenceReports.form.withdrawTitle"),
      confirmLabel: t("absenceReports.form.withdraw"),
      cancelLabel: t("common.close"),
    });
    if (isConfirmed)
      await withdrawReport.mutateAsync({ path: { childId, date, classSessionId: id } });
  }

  return (
    <Banner
      icon="paper-plane-outline"
      tone="primary"
      message={t(`absenceReports.form.sentState.${report.decision}`)}
      caption={formatAbsenceReport(report)}
      action={<TextButton label={t("absenceReports.form.withdraw")} onPress={confirmAndWithdraw} />}
    />
  );
}
