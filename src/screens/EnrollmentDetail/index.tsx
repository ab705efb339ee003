import { useTranslation } from "react-i18next";
import { FeeDifferenceBanners } from "../../components/family/FeeDifferenceBanners";
import { HouseholdRecordContent } from "../../components/family/HouseholdRecordContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { useChild } from "../../hooks/api/useHousehold";
import { useCurrentMonth } from "../../hooks/time/useCurrentMonth";
import type { ScreenProps } from "../../types/navigation";
import { hasEndedBefore, isSameLink } from "../../utils/family/fees";
import { CurrentFeesCard } from "./components/CurrentFeesCard";
import { EnrollmentActions } from "./components/EnrollmentActions";
import { FeeHistory } from "./components/FeeHistory";
import { ListedFeeSection } from "./components/ListedFeeSection";
import { OneTimeCostSection } from "./components/OneTimeCostSection";
import { PlanCard } from "./components/PlanCard";

export function EnrollmentDetailScreen({ navigation, route }: ScreenProps<"EnrollmentDetail">) {
  const { t } = useTranslation();
  const { childId, enrollmentId } = route.params;
  const { query, child } = useChild(childId);
  const enrollment = child?.enrollments.find(({ id }) => id === enrollmentId);
  const currentMonth = useCurrentMonth();

  function openFeeChange(month?: string) {
    // The first period is not a change, so it cannot be moved.
    const previousMonth = month === enrollment?.startMonth ? undefined : month;
    navigation.navigate("FeeChange", { childId, enrollmentId, month, previousMonth });
  }

  return (
    <StackScreen
      title={enrollment?.label}
      footer={
        enrollment && <Button label={t("family.fees.change")} onPress={() => openFeeChange()} />
      }
    >
      <HouseholdRecordContent query={query}>
        {child && enrollment && (
          <>
            <CurrentFeesCard enrollment={enrollment} />
            <FeeDifferenceBanners
              enrollments={child.enrollments.filter((other) => isSameLink(other, enrollment))}
              month={currentMonth}
            />
            {!hasEndedBefore(enrollment, currentMonth) && <PlanCard enrollment={enrollment} />}
            <ListedFeeSection enrollment={enrollment} />
            <FeeHistory enrollment={enrollment} onPressPeriod={openFeeChange} />
            <OneTimeCostSection enrollment={enrollment} />
            <EnrollmentActions childId={childId} enrollment={enrollment} />
          </>
        )}
      </HouseholdRecordContent>
    </StackScreen>
  );
}
