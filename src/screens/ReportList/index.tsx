import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StackScreen } from "../../components/layout/StackScreen";
import { StudentPickerSheet } from "../../components/roster/StudentPickerSheet";
import { Button } from "../../components/ui/Button";
import { PeriodStepper } from "../../components/ui/PeriodStepper";
import { useOutdatedReportDrafts, useReports } from "../../hooks/api/useReports";
import { useRoster } from "../../hooks/api/useRoster";
import { useCurrentMonth } from "../../hooks/time/useCurrentMonth";
import { useRefetchOnFocus } from "../../hooks/useRefetchOnFocus";
import { useSelection } from "../../hooks/useSelection";
import { useSheet } from "../../hooks/useSheet";
import type { ScreenProps } from "../../types/navigation";
import { getSeoulDate, shiftMonth } from "../../utils/dates";
import { getDefaultReportPeriod, isSendable } from "../../utils/reports";
import { ReportSections } from "./components/ReportSections";
import { useReportBatch } from "./useReportBatch";

export function ReportListScreen({ route }: ScreenProps<"ReportList">) {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const { roster } = useRoster();
  const [selectedPeriod, setSelectedPeriod] = useState(route.params?.period);
  const period = selectedPeriod ?? getDefaultReportPeriod(getSeoulDate(), roster?.entries ?? []);
  const query = useReports(period);
  useRefetchOnFocus(query.refetch);
  const outdatedIds = useOutdatedReportDrafts(period).data?.reportIds ?? [];
  // The roster decides between two default periods, so both load in parallel with it.
  const previousMonth = shiftMonth(currentMonth, -1);
  const isPeriodUndecided = !roster && !selectedPeriod;
  useReports(previousMonth, { isEnabled: isPeriodUndecided });
  useOutdatedReportDrafts(previousMonth, { isEnabled: isPeriodUndecided });
  const { generateDrafts, confirmAndSend } = useReportBatch(period);
  const pickerSheet = useSheet();
  const selection = useSelection();
  const selectedDrafts = (query.data?.items ?? []).filter(
    (report) => isSendable(report) && selection.selectedIds.has(report.id),
  );

  const footer =
    selectedDrafts.length > 0 ? (
      <Button
        label={t("reports.send.selected", { count: selectedDrafts.length })}
        onPress={() => confirmAndSend(selectedDrafts)}
      />
    ) : (
      <Button label={t("reports.generate")} onPress={pickerSheet.open} />
    );

  return (
    <StackScreen title={t("reports.title")} footer={footer}>
      <ReportSections
        query={query}
        outdatedIds={outdatedIds}
        selection={selection}
        header={
          <PeriodStepper month={period} onChange={setSelectedPeriod} maxMonth={currentMonth} />
        }
      />
      <StudentPickerSheet {...pickerSheet.props} selectedIds={[]} onConfirm={generateDrafts} />
    </StackScreen>
  );
}
