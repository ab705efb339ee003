import { useTranslation } from "react-i18next";
import { HouseholdRecordContent } from "../../components/family/HouseholdRecordContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { useEnrollment } from "../../hooks/api/useHousehold";
import type { ScreenProps } from "../../types/navigation";
import { FeeChangeForm } from "./components/FeeChangeForm";

export function FeeChangeScreen({ route: { params } }: ScreenProps<"FeeChange">) {
  const { t } = useTranslation();
  const { query, enrollment } = useEnrollment(params.childId, params.enrollmentId);
  if (enrollment) return <FeeChangeForm enrollment={enrollment} params={params} />;

  return (
    <StackScreen title={t("family.fees.change")}>
      <HouseholdRecordContent query={query} />
    </StackScreen>
  );
}
