import { useTranslation } from "react-i18next";
import { MonthTotalHeadline } from "../../../components/family/MonthTotalHeadline";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import type { Household } from "../../../types/household";
import { compareWithNeighborhood, getAllEnrollments } from "../../../utils/family/householdTotals";
import { MonthBreakdownSheet } from "./MonthBreakdownSheet";
import { NeighborhoodSummary } from "./NeighborhoodSummary";
import { HouseholdChart } from "./HouseholdChart";

export function HouseholdCard({ household, month }: { household: Household; month: string }) {
  const { t } = useTranslation();
  const breakdownSheet = useRecordSheet<string>();
  const enrollments = getAllEnrollments(household);
  const comparison = compareWithNeighborhood(enrollments, month);
  // Only the primary guardian's neighborhood gives a free-text enrollment its average.
  const needsNeighborhood =
    !household.hasNeighborhood &&
    comparison.excludedEnrollments.some(
      ({ academyId, childId }) =>
        academyId === null &&
        household.children.some((child) => child.id === childId && child.isPrimaryGuardian),
    );

  return (
    <Card variant="hero" gap="md">
      <MonthTotalHeadline enrollments={enrollments} month={month} />
      <HouseholdChart
        enrollments={enrollments}
        currentMonth={month}
        comparison={comparison}
        onPressMonth={breakdownSheet.open}
      />
      <NeighborhoodSummary
        comparison={comparison}
        month={month}
        needsNeighborhood={needsNeighborhood}
      />
      {household.hasPendingEdit && (
        <Footnote icon="cloud-upload-outline">{t("family.household.includesPending")}</Footnote>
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
