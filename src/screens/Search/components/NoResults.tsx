import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui/EmptyState";
import { selectSearchRegion, submitSearchText, updateSearch } from "../../../state/search";
import {
  EMPTY_FILTERS,
  formatFilterValues,
  hasActiveFilters,
  NEARBY_RADIUS_M,
  type SearchCriteria,
} from "../../../utils/directory/searchCriteria";
import { formatDistance } from "../../../utils/distance";
import { joinParts } from "../../../utils/joinParts";
import { formatNumber } from "../../../utils/money";

function searchAtAnyDistance(): void {
  selectSearchRegion({});
  updateSearch({ sort: "distance" });
}

interface NoResultsProps {
  criteria: SearchCriteria;
  /** The academies that are hidden only because a filtered value is unknown. */
  unknownCount?: number;
}

/** Offers to widen the search by one step: unknown values, the filters, the region, then the name. */
export function NoResults({
  criteria: { filters, region, isNearby, searchText },
  unknownCount = 0,
}: NoResultsProps) {
  const { t } = useTranslation();
  const title = t("search.empty.title");

  if (unknownCount > 0) {
    const onPress = () => updateSearch({ filters: { ...filters, includeUnknown: true } });
    const label = t("search.empty.showUnknown", { amount: formatNumber(unknownCount) });
    return (
      <EmptyState
        title={t("search.empty.unknownTitle")}
        message={t("search.empty.unknownMessage")}
        action={{ label, onPress }}
      />
    );
  }
  if (hasActiveFilters(filters)) {
    const onPress = () => updateSearch({ filters: EMPTY_FILTERS });
    return (
      <EmptyState
        title={title}
        message={t("search.empty.filtersMessage", {
          filters: joinParts(Object.values(formatFilterValues(filters))),
        })}
        action={{ label: t("search.empty.clearFilters"), onPress }}
      />
    );
  }
  if (isNearby) {
    return (
      <EmptyState
        title={title}
        message={t("search.empty.nearbyMessage", { distance: formatDistance(NEARBY_RADIUS_M) })}
        action={{ label: t("search.empty.searchFarther"), onPress: searchAtAnyDistance }}
      />
    );
  }
  if (region.sido) {
    const onPress = () => selectSearchRegion({});
    return (
      <EmptyState
        title={title}
        message={t("search.empty.regionMessage")}
        action={{ label: t("search.empty.searchNationwide"), onPress }}
      />
    );
  }
  if (searchText !== "") {
    const onPress = () => submitSearchText("");
    return (
      <EmptyState
        title={title}
        message={t("search.empty.nameMessage")}
        action={{ label: t("search.empty.clearName"), onPress }}
      />
    );
  }
  return <EmptyState title={title} />;
}
