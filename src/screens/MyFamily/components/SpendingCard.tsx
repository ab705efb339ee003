import { useTranslation } from "react-i18next";
import { SpendingHeadline } from "../../../components/family/SpendingHeadline";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import type { Household } from "../../../types/household";
import { compareWithNeighborhood, getAllEnrollments } from "../../../utils/family/spending";
import { MonthBreakdownSheet } from "./MonthBreakdownSheet";
import { NeighborhoodSummary } from "./NeighborhoodSummary";
import { SpendingChart } from "./SpendingChart";

export function SpendingCard({ household, month }: { household: Household; month: string }) {
  const { t } = useTranslation();
  const breakdownSheet = useRecordSheet<string>();
  const enrollments = getAllEnrollments(household);
  const comparison = compareWithNeighborhood(enrollments, month);

  return (
    <Card variant="hero" gap="md">
      <SpendingHeadline enrollments={enrollments} month={month} />
      <SpendingChart
        enrollments={enrollments}
        currentMonth={month}
        comparison={comparison}
        onPressMonth={breakdownSheet.open}
      />
      <NeighborhoodSummary
        comparison={comparison}
        month={month}
        hasNeighborhood={household.hasNeighborhood}
      />
      {household.hasPendingEdit && (
        <Footnote icon="cloud-upload-outline">{t("family.spending.includesPending")}</Footnote>
      )}
      {breakdownSheet.record !== undefined && (
        <MonthBreakdownSheet
          household={household}
          month={breakdownSheet.record}
          {...breakdownSheet.props}
        />
      )}
    </Card>
  );
}
