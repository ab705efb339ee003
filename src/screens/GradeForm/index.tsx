import { useTranslation } from "react-i18next";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { useAcademy } from "../../hooks/api/useAcademies";
import { useRoster } from "../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import type { ScreenProps } from "../../types/navigation";
import { AssessmentForm } from "./components/AssessmentForm";

export function GradeFormScreen({ route }: ScreenProps<"GradeForm">) {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  // Started here so that it loads in parallel with the roster. The form shares the result.
  useAcademy(useCurrentAcademy().id);
  if (roster) return <AssessmentForm roster={roster} params={route.params} />;
  return (
    <ScreenFallback
      title={t("grades.enter")}
      query={query}
      skeleton={<ListCardShape rowCount={6} />}
    />
  );
}
