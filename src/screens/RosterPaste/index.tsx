import { useTranslation } from "react-i18next";
import { ScreenFallback } from "../../components/layout/ScreenFallback";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { useRoster } from "../../hooks/api/useRoster";
import { PasteForm } from "./components/PasteForm";

export function RosterPasteScreen() {
  const { t } = useTranslation();
  const { query, roster } = useRoster();
  if (roster) return <PasteForm roster={roster} />;

  return (
    <ScreenFallback title={t("roster.paste.title")} query={query} skeleton={<HeroCardShape />} />
  );
}
