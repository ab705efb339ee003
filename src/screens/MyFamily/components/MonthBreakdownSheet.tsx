import { useTranslation } from "react-i18next";
import { AmountListRow } from "../../../components/family/AmountListRow";
import { AmountRow } from "../../../components/family/AmountRow";
import { SpendingHeadline } from "../../../components/family/SpendingHeadline";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { Column } from "../../../components/ui/Flex";
import type { Child, Household } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { isActiveInMonth } from "../../../utils/fees";
import { calculateSpending, getAllEnrollments } from "../../../utils/spending";

interface MonthBreakdownSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  household: Household;
  month: string;
}

export function MonthBreakdownSheet({ household, month, ...sheetProps }: MonthBreakdownSheetProps) {
  return (
    <Sheet title={formatDate(month, "yearMonth")} {...sheetProps}>
      <SpendingHeadline enrollments={getAllEnrollments(household)} month={month} />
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
      <AmountListRow
        leading={<ChildAvatar child={child} size={36} />}
        title={child.name}
        caption={enrollments.length === 0 ? t("family.spending.emptyMonth") : undefined}
        amountKRW={calculateSpending(enrollments, month)}
      />
      {enrollments.map((enrollment) => (
        <AmountRow
          key={enrollment.id}
          label={enrollment.label}
          amountKRW={calculateSpending([enrollment], month)}
        />
      ))}
    </Column>
  );
}
