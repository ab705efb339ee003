import { useTranslation } from "react-i18next";
import { HouseholdRecordContent } from "../../components/family/HouseholdRecordContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { useEnrollment } from "../../hooks/api/useHousehold";
import type { ScreenProps } from "../../types/navigation";
import { CurrentFeesCard } from "./components/CurrentFeesCard";
import { EnrollmentActions } from "./components/EnrollmentActions";
import { FeeHistory } from "./components/FeeHistory";

export function EnrollmentDetailScreen({ navigation, route }: ScreenProps<"EnrollmentDetail">) {
  const { t } = useTranslation();
  const { childId, enrollmentId } = route.params;
  const { query, enrollment } = useEnrollment(childId, enrollmentId);
  const openFeeChange = (month?: string) =>
    navigation.navigate("FeeChange", { childId, enrollmentId, month });

  return (
    <StackScreen
      title={enrollment?.label}
      footer={
        enrollment && <Button label={t("family.fees.change")} onPress={() => openFeeChange()} />
      }
    >
      <HouseholdRecordContent query={query}>
        {enrollment && (
          <>
            <CurrentFeesCard enrollment={enrollment} />
            <FeeHistory enrollment={enrollment} onPressPeriod={openFeeChange} />
            <EnrollmentActions childId={childId} enrollment={enrollment} />
          </>
        )}
      </HouseholdRecordContent>
    </StackScreen>
  );
}
