import { useTranslation } from "react-i18next";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { useRoster } from "../../hooks/useRoster";
import type { ScreenProps } from "../../navigation/types";
import { AssessmentForm } from "./components/AssessmentForm";

export function GradeFormScreen({ route }: ScreenProps<"GradeForm">) {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  if (roster) return <AssessmentForm roster={roster} params={route.params} />;
  return (
    <StackScreen title={t("grades.enter")}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<ListCardShape rowCount={6} />} />
      </ScrollContent>
    </StackScreen>
  );
}
