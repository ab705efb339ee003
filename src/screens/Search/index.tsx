import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { TabScreen } from "../../components/layout/TabScreen";
import { useRegionBounds, useRegions } from "../../hooks/api/useRegions";
import { useComparisonStore } from "../../state/comparison";
import { useSearchSessionStore } from "../../state/search";
import { sumBy } from "../../utils/collections";
import { hasAnyCriterion } from "../../utils/directory/searchCriteria";
import { formatNumber } from "../../utils/money";
import { COMPARE_TRAY_HEIGHT, CompareTray } from "./components/CompareTray";
import { FilterBar } from "./components/FilterBar";
import { ResultList } from "./components/ResultList";
import { SearchInput } from "./components/SearchInput";
import { StartContent } from "./components/StartContent";
import { SuggestionLayer } from "./components/SuggestionLayer";
import { SearchMap } from "./map/SearchMap";
import { useSearchActions } from "./useSearchActions";
import { useSearchCriteria } from "./useSearchCriteria";

export function SearchScreen() {
  const { t } = useTranslation();
  const hasTray = useComparisonStore((state) => state.entries.length > 0);
  const trayHeight = hasTray ? COMPARE_TRAY_HEIGHT : 0;
  const [isMapShown, setIsMapShown] = useState(false);
  const criteria = useSearchCriteria();
  const actions = useSearchActions();
  const hasScope = useSearchSessionStore((state) => state.scope !== null);
  const isStart = !isMapShown && !hasScope && !hasAnyCriterion(criteria);
  const hasHeading = useSearchSessionStore((state) => isStart && state.draftText === null);
  const provinces = useRegions({}, { isEnabled: isStart }).data?.items ?? [];
  const academyCount = sumBy(provinces, (province) => province.academyCount);
  // Started here so that the bounds load in parallel with the list, before the map needs them.
  useRegionBounds(criteria.region);

  // A user who changes the search after a location fault no longer needs its banner.
  const { setFault } = actions;
  useEffect(() => setFault(null), [criteria, setFault]);

  return (
    <TabScreen
      title={t("search.title")}
      subtitle={
        academyCount > 0
          ? t("search.subtitleWithCount", { amount: formatNumber(academyCount) })
          : t("search.subtitle")
      }
      isHeadingHidden={!hasHeading}
      floatingHeight={trayHeight}
    >
      <SearchInput region={criteria.region} onRestore={actions.restoreSearch} />
      <SuggestionLayer criteria={criteria}>
        {isStart ? (
          <StartContent actions={actions} onShowMap={() => setIsMapShown(true)} />
        ) : (
          <>
            <FilterBar
              criteria={criteria}
              actions={actions}
              isMapShown={isMapShown}
              onToggleMap={() => setIsMapShown(!isMapShown)}
            />
            {isMapShown ? (
              <SearchMap trayHeight={trayHeight} onShowList={() => setIsMapShown(false)} />
            ) : (
              <ResultList criteria={criteria} actions={actions} />
            )}
          </>
        )}
        {hasTray && <CompareTray />}
      </SuggestionLayer>
    </TabScreen>
  );
}
