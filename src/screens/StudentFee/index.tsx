import { useTranslation } from "react-i18next";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { useStudentFees } from "../../hooks/api/useBilling";
import type { ScreenProps } from "../../types/navigation";
import { FeeForm } from "./components/FeeForm";

export function StudentFeeScreen({ route }: ScreenProps<"StudentFee">) {
  const { t } = useTranslation();
  const query = useStudentFees(route.params.rosterEntryId);
  const latestFee = query.data?.fees.at(-1);
  if (!query.data || !latestFee)
    return (
      <ScreenFallback title={t("studentFee.title")} query={query} skeleton={<TextCardShapes />} />
    );
  return <FeeForm {...route.params} fees={query.data.fees} latestFee={latestFee} />;
}
