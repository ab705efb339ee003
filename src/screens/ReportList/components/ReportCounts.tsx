import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { StatisticRow } from "../../../components/ui/StatisticRow";

export function ReportCounts({ reports }: { reports: Schemas["ReportSummary"][] }) {
  const { t } = useTranslation();
  const sentReports = reports.filter(({ status }) => status === "sent");
  const draftCount = reports.length - sentReports.length;
  const readCount = sentReports.filter(({ isRead }) => isRead).length;
  return (
    <Card>
      <StatisticRow
        statistics={[
          { label: t("reports.status.draft"), value: String(draftCount), color: "warningText" },
          {
            label: t("reports.status.sent"),
            value: String(sentReports.length),
            color: "primaryText",
          },
          { label: t("reports.status.read"), value: String(readCount), color: "successText" },
        ]}
      />
    </Card>
  );
}
