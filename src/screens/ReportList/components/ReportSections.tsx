import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { Section } from "../../../components/ui/Section";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import type { Selection } from "../../../hooks/useSelection";
import { isSendable } from "../../../utils/reports";
import { StudentReportRow } from "./StudentReportRow";

const PAGE_SIZE = 30;

interface ReportSectionsProps {
  reports: Schemas["ReportSummary"][];
  selection: Selection;
}

function ReportRows({ reports, selection }: ReportSectionsProps) {
  return (
    <Card variant="list">
      <ExpandableList
        items={reports}
        pageSize={PAGE_SIZE}
        renderItem={(report) => (
          <StudentReportRow key={report.id} report={report} selection={selection} />
        )}
      />
    </Card>
  );
}

export function ReportSections({ reports, selection }: ReportSectionsProps) {
  const { t } = useTranslation();
  const drafts = reports
    .filter(({ status }) => status === "draft")
    .sort((first, second) => Number(second.isLinked) - Number(first.isLinked));
  const sentReports = reports.filter(({ status }) => status === "sent");
  const readCount = sentReports.filter(({ isRead }) => isRead).length;
  const sendableIds = reports.filter(isSendable).map(({ id }) => id);
  const selectAllAction = {
    label: t(selection.areAllSelected(sendableIds) ? "reports.deselectAll" : "reports.selectAll"),
    onPress: () => selection.toggleIds(sendableIds),
  };

  return (
    <>
      <Card>
        <StatisticRow
          statistics={[
            {
              label: t("reports.status.draft"),
              value: String(drafts.length),
              color: "warningText",
            },
            {
              label: t("reports.status.sent"),
              value: String(sentReports.length),
              color: "primaryText",
            },
            { label: t("reports.status.read"), value: String(readCount), color: "successText" },
          ]}
        />
      </Card>
      {drafts.length > 0 && (
        <Section
          title={t("reports.draftSection")}
          action={sendableIds.length > 0 ? selectAllAction : undefined}
        >
          <ReportRows reports={drafts} selection={selection} />
        </Section>
      )}
      {sentReports.length > 0 && (
        <Section title={t("reports.sentSection")}>
          <ReportRows reports={sentReports} selection={selection} />
        </Section>
      )}
    </>
  );
}
