import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import type { Enrollment } from "../../types/household";
import { listFeeDifferences, listUnbilledEnrollments } from "../../utils/family/dueItems";
import { convertToValues } from "../../utils/family/enrollmentForms";
import type { FeeItem } from "../../utils/family/fees";
import { calculateRecurringTotal } from "../../utils/family/householdTotals";
import { formatMoney } from "../../utils/money";
import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";

interface FeeDifferenceBannersProps {
  enrollments: Enrollment[];
  month: string;
}

/** Offers to update each recorded fee that differs from what its linked academy bills. */
export function FeeDifferenceBanners({ enrollments, month }: FeeDifferenceBannersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useFamilyTuition();

  function openFeeChange({ childId, id }: Enrollment, suggestedItems: FeeItem[]) {
    const items = convertToValues(suggestedItems);
    navigation.navigate("FeeChange", { childId, enrollmentId: id, month, items });
  }

  const invoiceDifferences = listFeeDifferences(enrollments, billing.invoices, month).map(
    ({ enrollment, suggestedItems, invoice, invoicedKRW, recordedKRW }) => ({
      enrollment,
      suggestedItems,
      message: t("planner.due.difference", {
        label: invoice.academyName,
        invoiced: formatMoney(invoicedKRW),
        recorded: formatMoney(recordedKRW),
      }),
    }),
  );
  const unbilledFees = listUnbilledEnrollments(enrollments, billing, month).map((enrollment) => ({
    enrollment,
    suggestedItems: [{ label: t("family.fees.tuition"), amountKRW: 0, isDiscount: false }],
    message: t("planner.due.unbilled", {
      label: enrollment.label,
      recorded: formatMoney(calculateRecurringTotal([enrollment], month)),
    }),
  }));

  return [...invoiceDifferences, ...unbilledFees].map(({ enrollment, suggestedItems, message }) => (
    <Banner
      key={enrollment.id}
      icon="swap-horizontal"
      tone="primary"
      message={message}
      action={
        <TextButton
          label={t("planner.due.updateFee")}
          onPress={() => openFeeChange(enrollment, suggestedItems)}
        />
      }
    />
  ));
}
