import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TabScreen } from "../../components/layout/TabScreen";
import { IconButton } from "../../components/ui/IconButton";
import { useRegionBounds } from "../../hooks/api/useRegions";
import { useComparisonStore } from "../../state/comparison";
import { useSearchStore } from "../../state/search";
import { COMPARE_TRAY_HEIGHT, CompareTray } from "./components/CompareTray";
import { ResultList } from "./components/ResultList";
import { SearchControls } from "./components/SearchControls";
import { SearchMap } from "./map/SearchMap";

export function SearchScreen() {
  const { t } = useTranslation();
  const hasTray = useComparisonStore((state) => state.entries.length > 0);
  const trayHeight = hasTray ? COMPARE_TRAY_HEIGHT : 0;
  const [isMapShown, setIsMapShown] = useState(false);
  // Started here so that the bounds load in parallel with the list, before the map needs them.
  useRegionBounds(useSearchStore((state) => state.region));
  return (
    <TabScreen
      title={t("search.title")}
      subtitle={t("search.subtitle")}
      floatingHeight={trayHeight}
      actions={
        <IconButton
          variant="round"
          icon={isMapShown ? "list" : "map-outline"}
          label={t(isMapShown ? "map.search.showList" : "map.search.showMap")}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
    >
      <SearchControls />
      {isMapShown ? (
        <SearchMap trayHeight={trayHeight} onShowList={() => setIsMapShown(false)} />
      ) : (
        <ResultList />
      )}
      {hasTray && <CompareTray />}
    </TabScreen>
  );
}
