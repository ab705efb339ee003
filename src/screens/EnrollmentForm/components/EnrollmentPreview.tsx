import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountRow } from "../../../components/money/AmountRow";
import { Text } from "../../../components/ui/Text";
import { useFamilySchedule } from "../../../hooks/api/useFamilyPlanner";
import { useHousehold } from "../../../hooks/api/useHousehold";
import type { RootStackParamList } from "../../../types/navigation";
import { formatDate, shiftDate, WEEKDAYS } from "../../../utils/dates";
import { findOverlaps, listClassSessions } from "../../../utils/family/classSessions";
import { describeOverlaps } from "../../../utils/family/classSessionText";
import { createLocalEnrollment } from "../../../utils/family/enrollmentEdits";
import { splitFeeItems, validateDiscounts } from "../../../utils/family/enrollmentForms";
import { calculateHouseholdTotal, getAllEnrollments } from "../../../utils/family/householdTotals";
import { expandSchedules } from "../../../utils/listing/classSchedules";
import { parseDetails, type EnrollmentValues } from "../enrollmentValues";

const DRAFT_ID = "draft";

/** What saving would do: any overlap in the child's week, and the household's new total. */
export function EnrollmentPreview({ params }: { params: RootStackParamList["EnrollmentForm"] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<EnrollmentValues>();
  const values = useWatch({ control, compute: (currentValues: EnrollmentValues) => currentValues });
  const { household } = useHousehold();
  const { linkedSchedules } = useFamilySchedule();
  if (!household) return null;

  const { childId, enrollmentId = DRAFT_ID } = params;
  const others = getAllEnrollments(household).filter(({ id }) => id !== enrollmentId);
  const startDate = `${values.startMonth}-01`;
  const firstDate = startDate > values.scheduleFromDate ? startDate : values.scheduleFromDate;
  const month = firstDate.slice(0, 7);
  const draft = createLocalEnrollment(childId, {
    ...parseDetails(values, params),
    ...splitFeeItems(values.items, values.startMonth),
    id: enrollmentId,
    schedule: {
      fromDate: firstDate,
      slots: expandSchedules(values.schedules).filter(({ start, end }) => start < end),
    },
  });

  const dates = WEEKDAYS.map((dayCount) => shiftDate(firstDate, dayCount));
  const overlaps = findOverlaps(
    listClassSessions([...others, draft], linkedSchedules, dates),
  ).filter(
    ({ first, second }) =>
      first.enrollmentId === enrollmentId || second.enrollmentId === enrollmentId,
  );
  const totalKRW = calculateHouseholdTotal([...others, draft], month);

  return (
    <>
      {overlaps.length > 0 && (
        <Text role="alert" variant="caption" weight="semiBold" color="dangerText" numberOfLines={4}>
          {describeOverlaps(overlaps, []).join("\n")}
        </Text>
      )}
      {enrollmentId === DRAFT_ID && others.length > 0 && !validateDiscounts(values.items) && (
        <AmountRow
          label={t("planner.preview.total", { month: formatDate(month, "month") })}
          amountKRW={totalKRW}
        />
      )}
    </>
  );
}
