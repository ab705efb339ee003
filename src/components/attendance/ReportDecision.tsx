import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useDecideAbsenceReport } from "../../hooks/api/useAbsenceReports";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { formatAbsenceReport } from "../../utils/attendance/text";
import { formatInstant } from "../../utils/dates";
import { Banner } from "../ui/Banner";
import { ChipSelect } from "../ui/ChipSelect";
import { Column } from "../ui/Flex";

const DECISIONS = ["excused", "unexcused"] as const;

/** A guardian's report, and the academy's answer to it. */
export function ReportDecision({
  rosterEntryId,
  classSession,
  report,
}: Omit<Schemas["ReportedAbsence"], "studentName">) {
  const { t } = useTranslation();
  const decideReport = useDecideAbsenceReport();
  const path = {
    academyId: useCurrentAcademy().id,
    date: classSession.date,
    classSessionId: classSession.id,
    rosterEntryId,
  };
  return (
    <Column gap="sm">
      <Banner
        icon="chatbubble-ellipses-outline"
        tone={report.decision === "pending" ? "warning" : "neutral"}
        message={formatAbsenceReport(report)}
        caption={t("absenceReports.reportedAt", {
          time: formatInstant(report.reportedAt, "monthDayTime"),
        })}
      />
      <ChipSelect
        layout="segments"
        label={t("absenceReports.list.decisionLabel")}
        options={DECISIONS.map((value) => ({
          value,
          label: t(`absenceReports.list.decide.${value}`),
        }))}
        value={report.decision === "pending" ? null : report.decision}
        onChange={(decision) => decideReport.mutateAsync({ path, body: { decision } })}
      />
    </Column>
  );
}
