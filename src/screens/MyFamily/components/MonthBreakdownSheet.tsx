import { useTranslation } from "react-i18next";
import { MonthTotalHeadline } from "../../../components/family/MonthTotalHeadline";
import { AmountRow } from "../../../components/money/AmountRow";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Column } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import type { Child, Household } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { formatEnrollmentLabel } from "../../../utils/family/enrollmentText";
import { isActiveInMonth } from "../../../utils/family/fees";
import { calculateHouseholdTotal, getAllEnrollments } from "../../../utils/family/householdTotals";

interface MonthBreakdownSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  household: Household;
  month: string;
}

export function MonthBreakdownSheet({ household, month, ...sheetProps }: MonthBreakdownSheetProps) {
  return (
    <Sheet title={formatDate(month, "yearMonth")} {...sheetProps}>
      <MonthTotalHeadline enrollments={getAllEnrollments(household)} month={month} />
      {household.children.map((child) => (
        <ChildBreakdown key={child.id} child={child} month={month} />
      ))}
    </Sheet>
  );
}

function ChildBreakdown({ child, month }: { child: Child; month: string }) {
  const { t } = useTranslation();
  const enrollments = child.enrollments.filter((enrollment) => isActiveInMonth(enrollment, month));
  return (
    <Column gap="xs">
      <AmountRow
        isTotal
        label={child.name}
        amountKRW={calculateHouseholdTotal(enrollments, month)}
      />
      {enrollments.length === 0 && <Footnote>{t("family.household.emptyMonth")}</Footnote>}
      {enrollments.map((enrollment) => (
        <AmountRow
          key={enrollment.id}
          label={formatEnrollmentLabel(enrollment, enrollments)}
          amountKRW={calculateHouseholdTotal([enrollment], month)}
        />
      ))}
    </Column>
  );
}
