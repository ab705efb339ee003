import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ReportFiguresCard } from "../../components/reports/ReportFiguresCard";
import { ReportTextCard } from "../../components/reports/ReportTextCard";
import { ListCardShape, TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Banner } from "../../components/ui/Banner";
import { useReport } from "../../hooks/api/useReports";
import type { ScreenProps } from "../../types/navigation";
import { DraftEditor } from "./components/DraftEditor";

const SKELETON = (
  <>
    <ListCardShape rowCount={3} />
    <TextCardShapes cardCount={2} />
  </>
);

export function ReportDetailScreen({ route }: ScreenProps<"ReportDetail">) {
  const { t } = useTranslation();
  const query = useReport(route.params.reportId);
  const report = getUsableData(query);
  if (report?.status === "draft") return <DraftEditor key={report.id} report={report} />;

  return (
    <StackScreen title={t("inbox.itemTitle.report")}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON}>
          {(sentReport) => (
            <>
              <Banner
                icon="checkmark-done"
                tone={sentReport.isRead ? "success" : "primary"}
                message={t(sentReport.isRead ? "reports.readBanner" : "reports.sentBanner")}
              />
              <ReportFiguresCard {...sentReport} caption={sentReport.studentName} />
              <ReportTextCard {...sentReport} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
