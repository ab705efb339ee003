import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SpendingHeadline } from "../../../components/family/SpendingHeadline";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { useSheet } from "../../../hooks/useSheet";
import type { Household } from "../../../types/household";
import { compareWithNeighborhood, getAllEnrollments } from "../../../utils/spending";
import { MonthBreakdownSheet } from "./MonthBreakdownSheet";
import { NeighborhoodSummary } from "./NeighborhoodSummary";
import { SpendingChart } from "./SpendingChart";

export function SpendingCard({ household, month }: { household: Household; month: string }) {
  const { t } = useTranslation();
  const breakdownSheet = useSheet();
  const [breakdownMonth, setBreakdownMonth] = useState(month);
  const enrollments = getAllEnrollments(household);
  const comparison = compareWithNeighborhood(enrollments, month);

  function openBreakdown(selectedMonth: string) {
    setBreakdownMonth(selectedMonth);
    breakdownSheet.open();
  }

  return (
    <Card variant="hero" gap="md">
      <SpendingHeadline enrollments={enrollments} month={month} />
      <SpendingChart
        enrollments={enrollments}
        currentMonth={month}
        comparison={comparison}
        onPressMonth={openBreakdown}
      />
      <NeighborhoodSummary
        comparison={comparison}
        month={month}
        hasNeighborhood={household.hasNeighborhood}
      />
      {household.hasPendingEdit && (
        <Footnote icon="cloud-upload-outline">{t("family.spending.includesPending")}</Footnote>
      )}
      <MonthBreakdownSheet household={household} month={breakdownMonth} {...breakdownSheet.props} />
    </Card>
  );
}
