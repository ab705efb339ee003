import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { OptionSheet } from "../../components/overlays/OptionSheet";
import { ReportTags } from "../../components/reports/ReportTags";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconTile } from "../../components/ui/IconTile";
import { ListRow } from "../../components/ui/ListRow";
import { INBOX_KIND_TILES } from "../../constants/inbox";
import { useGenerateReports, useStudentReports } from "../../hooks/api/useReports";
import { useCurrentMonth } from "../../hooks/time/useCurrentMonth";
import { useSheet } from "../../hooks/useSheet";
import { useStudentNames } from "../../hooks/useStudentNames";
import { getLanguage } from "../../locales/i18n";
import type { ScreenProps } from "../../types/navigation";
import { formatDate, shiftMonth } from "../../utils/dates";

const SELECTABLE_MONTH_COUNT = 3;

export function StudentReportsScreen({ navigation, route }: ScreenProps<"StudentReports">) {
  const { t } = useTranslation();
  const { rosterEntryId, studentName } = route.params;
  const { formatStudentName } = useStudentNames();
  const query = useStudentReports(rosterEntryId);
  const generateReports = useGenerateReports();
  const currentMonth = useCurrentMonth();
  const monthSheet = useSheet();

  const findReportId = (period: string, reports = query.data) =>
    reports?.items.find((report) => report.period === period)?.id;
  const openReport = (reportId: string) => navigation.navigate("ReportDetail", { reportId });

  async function generateReport(period: string) {
    const { reportIds } = await generateReports.mutateAsync({
      period,
      language: getLanguage(),
      rosterEntryIds: [rosterEntryId],
    });
    // The server skips a report that was edited or sent after the list was loaded.
    return reportIds[0] ?? findReportId(period, (await query.refetch({ throwOnError: true })).data);
  }

  async function openMonth(period: string) {
    const reportId = findReportId(period) ?? (await generateReport(period));
    if (reportId) openReport(reportId);
  }

  const monthOptions = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) => {
    const period = shiftMonth(currentMonth, -index);
    return {
      value: period,
      label: formatDate(period, "yearMonth"),
      caption: findReportId(period) && t("reports.student.opensExisting"),
    };
  });

  return (
    <StackScreen
      title={t("reports.student.title", { name: formatStudentName(rosterEntryId, studentName) })}
      footer={
        <Button
          label={t("reports.generate")}
          isBusy={generateReports.isPending}
          onPress={monthSheet.open}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListCardShape />}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState title={t("reports.emptyTitle")} message={t("reports.emptyMessage")} />
            ) : (
              <Card variant="list">
                {items.map((report) => (
                  <ListRow
                    key={report.id}
                    leading={<IconTile {...INBOX_KIND_TILES.report} />}
                    title={formatDate(report.period, "yearMonth")}
                    tags={<ReportTags report={report} />}
                    onPress={() => openReport(report.id)}
                  />
                ))}
              </Card>
            )
          }
        </QueryContent>
      </ScrollContent>
      <OptionSheet
        {...monthSheet.props}
        title={t("reports.student.chooseMonth")}
        options={monthOptions}
        value={null}
        onChange={openMonth}
      />
    </StackScreen>
  );
}
