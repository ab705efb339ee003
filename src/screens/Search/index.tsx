import { useTranslation } from "react-i18next";
import { TabScreen } from "../../components/layout/TabScreen";
import { useComparisonStore } from "../../state/comparison";
import { COMPARE_TRAY_HEIGHT, CompareTray } from "./components/CompareTray";
import { ResultList } from "./components/ResultList";
import { SearchControls } from "./components/SearchControls";

export function SearchScreen() {
  const { t } = useTranslation();
  const hasTray = useComparisonStore((state) => state.entries.length > 0);
  return (
    <TabScreen
      title={t("search.title")}
      subtitle={t("search.subtitle")}
      floatingHeight={hasTray ? COMPARE_TRAY_HEIGHT : 0}
    >
      <SearchControls />
      <ResultList />
      {hasTray && <CompareTray />}
    </TabScreen>
  );
}
