import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFamilyTuition } from "../../hooks/api/useFamilyPlanner";
import type { Enrollment } from "../../types/household";
import { listFeeDifferences, type FeeDifference } from "../../utils/family/dueItems";
import { convertToValues } from "../../utils/family/enrollmentForms";
import { formatMoney } from "../../utils/money";
import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";

interface FeeDifferenceBannersProps {
  enrollments: Enrollment[];
  month: string;
}

/** Offers to update each recorded fee that differs from its linked academy's invoice. */
export function FeeDifferenceBanners({ enrollments, month }: FeeDifferenceBannersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoices } = useFamilyTuition().billing;

  function openFeeChange({ enrollment, suggestedItems }: FeeDifference) {
    const items = convertToValues(suggestedItems);
    navigation.navigate("FeeChange", {
      childId: enrollment.childId,
      enrollmentId: enrollment.id,
      month,
      items,
    });
  }

  return listFeeDifferences(enrollments, invoices, month).map((difference) => (
    <Banner
      key={difference.enrollment.id}
      icon="swap-horizontal"
      tone="primary"
      message={t("planner.due.difference", {
        label: difference.invoice.academyName,
        invoiced: formatMoney(difference.invoicedKRW),
        recorded: formatMoney(difference.recordedKRW),
      })}
      action={
        <TextButton label={t("planner.due.updateFee")} onPress={() => openFeeChange(difference)} />
      }
    />
  ));
}
