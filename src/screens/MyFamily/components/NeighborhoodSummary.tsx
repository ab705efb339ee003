import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Footnote } from "../../../components/ui/Footnote";
import { LinkRow } from "../../../components/ui/LinkRow";
import { useSheet } from "../../../hooks/useSheet";
import { formatEnrollmentLabel } from "../../../utils/family/enrollmentText";
import type { NeighborhoodComparison } from "../../../utils/family/householdTotals";
import { formatMoney } from "../../../utils/money";
import { NeighborhoodSheet } from "./NeighborhoodSheet";

interface NeighborhoodSummaryProps {
  comparison: NeighborhoodComparison;
  month: string;
  needsNeighborhood: boolean;
}

/** States the difference from the average, and which enrollments it leaves out. */
export function NeighborhoodSummary({
  comparison,
  month,
  needsNeighborhood,
}: NeighborhoodSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { comparedEnrollments, excludedEnrollments, comparedKRW, averageKRW } = comparison;
  const enrollments = [...comparedEnrollments, ...excludedEnrollments];
  const excludedLabels = excludedEnrollments
    .map((enrollment) => formatEnrollmentLabel(enrollment, enrollments))
    .join(", ");

  function describeDifference(): string {
    if (comparedKRW === averageKRW) return t("family.average.equal");
    const amount = formatMoney(Math.abs(comparedKRW - averageKRW));
    return t(comparedKRW < averageKRW ? "family.average.lower" : "family.average.higher", {
      amount,
    });
  }

  return (
    <>
      {comparedEnrollments.length > 0 && (
        <>
          <LinkRow icon="analytics-outline" label={describeDifference()} onPress={sheet.open} />
          {excludedEnrollments.length > 0 && (
            <Footnote>{t("family.average.excluded", { labels: excludedLabels })}</Footnote>
          )}
        </>
      )}
      {needsNeighborhood && (
        <LinkRow
          icon="home-outline"
          label={t("family.average.needsNeighborhood")}
          onPress={() => navigation.navigate("MyInfo")}
        />
      )}
      <NeighborhoodSheet comparison={comparison} month={month} {...sheet.props} />
    </>
  );
}
