import { useTranslation } from "react-i18next";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { useRoster } from "../../hooks/useRoster";
import { PasteForm } from "./components/PasteForm";

export function RosterPasteScreen() {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  if (roster) return <PasteForm roster={roster} />;

  return (
    <StackScreen title={t("roster.paste.title")}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<HeroCardShape />} />
      </ScrollContent>
    </StackScreen>
  );
}
