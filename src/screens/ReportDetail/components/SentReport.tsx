import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { CorrectionBanner } from "../../../components/inbox/CorrectionBanner";
import { ReportFiguresCard } from "../../../components/reports/ReportFiguresCard";
import { ReportTextCard } from "../../../components/reports/ReportTextCard";
import { Banner } from "../../../components/ui/Banner";

export function SentReport({ report }: { report: Schemas["Report"] }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        icon="checkmark-done"
        tone={report.isRead ? "success" : "primary"}
        message={t(report.isRead ? "reports.readBanner" : "reports.sentBanner")}
      />
      <CorrectionBanner correctedAt={report.correctedAt} />
      {report.isOutdated && (
        <Banner icon="alert-circle" message={t("reports.outdated.sentBanner")} />
      )}
      <ReportFiguresCard {...report} caption={report.studentName} />
      <ReportTextCard {...report} />
    </>
  );
}
