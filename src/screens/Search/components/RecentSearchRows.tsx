import { useTranslation } from "react-i18next";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import {
  hashCriteria,
  useRecentSearchStore,
  type RecentSearch,
} from "../../../state/recentSearches";
import { formatRegion } from "../../../utils/directory/regions";
import { formatFilterValues } from "../../../utils/directory/searchCriteria";
import { joinParts } from "../../../utils/joinParts";

function describeSearch({ searchText, filters }: RecentSearch): string | undefined {
  const parts = [searchText && `“${searchText}”`, ...Object.values(formatFilterValues(filters))];
  return joinParts(parts) || undefined;
}

export function RecentSearchRows({ onSelect }: { onSelect: (search: RecentSearch) => unknown }) {
  const { t } = useTranslation();
  const searches = useRecentSearchStore((state) => state.searches);
  return (
    <Column>
      {searches.map((search) => (
        <ListRow
          key={hashCriteria(search)}
          leading={<IconTile icon="time-outline" tone="neutral" size={40} />}
          title={search.isNearby ? t("search.nearby") : formatRegion(search.region)}
          caption={describeSearch(search)}
          onPress={() => onSelect(search)}
        />
      ))}
    </Column>
  );
}
