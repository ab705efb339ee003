import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui/EmptyState";
import { setNameQuery, updateSearch } from "../../../state/search";
import {
  EMPTY_FILTERS,
  hasActiveFilters,
  type SearchCriteria,
} from "../../../utils/directory/searchCriteria";

/** Offers to widen the search by one step: the filters first, then the region, then the name. */
export function NoResults({
  criteria: { filters, region, nameQuery },
}: {
  criteria: SearchCriteria;
}) {
  const { t } = useTranslation();
  const title = t("search.empty.title");

  if (hasActiveFilters(filters)) {
    const onPress = () => updateSearch({ filters: EMPTY_FILTERS });
    return (
      <EmptyState
        title={title}
        message={t("search.empty.filtersMessage")}
        action={{ label: t("search.empty.clearFilters"), onPress }}
      />
    );
  }
  if (region.sido) {
    const onPress = () => updateSearch({ region: {} });
    return (
      <EmptyState
        title={title}
        message={t("search.empty.regionMessage")}
        action={{ label: t("search.empty.searchNationwide"), onPress }}
      />
    );
  }
  if (nameQuery !== "") {
    const onPress = () => setNameQuery("");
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
