import { useTranslation } from "react-i18next";
import { Sheet } from "../../../components/overlays/Sheet";
import { Banner } from "../../../components/ui/Banner";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useSheet } from "../../../hooks/useSheet";
import { useRecentSearchStore, type RecentSearch } from "../../../state/recentSearches";
import { setNameQuery, updateSearch } from "../../../state/search";
import { formatRegion } from "../../../utils/directory/regions";
import { formatFilterValues } from "../../../utils/directory/searchCriteria";

function restoreSearch({ nameQuery, ...search }: RecentSearch): void {
  updateSearch(search);
  setNameQuery(nameQuery);
}

function describeSearch({ nameQuery, filters }: RecentSearch): string | undefined {
  const parts = [nameQuery && `“${nameQuery}”`, ...Object.values(formatFilterValues(filters))];
  return parts.filter(Boolean).join(" · ") || undefined;
}

/** Shown offline for a search that is not cached. It leads to the searches that are. */
export function NoSavedResults() {
  const { t } = useTranslation();
  const searches = useRecentSearchStore((state) => state.searches);
  const sheet = useSheet();
  const hasRecentSearches = searches.length > 0;

  return (
    <Column>
      <Banner icon="cloud-offline-outline" message={t("search.offline.banner")} />
      <EmptyState
        title={t("search.offline.title")}
        message={t(
          hasRecentSearches ? "search.offline.messageWithRecent" : "search.offline.message",
        )}
        action={
          hasRecentSearches
            ? { label: t("search.offline.showRecent"), onPress: sheet.open }
            : undefined
        }
      />
      <Sheet {...sheet.props} title={t("search.offline.recentTitle")}>
        <Column>
          {searches.map((search) => (
            <ListRow
              key={JSON.stringify(search)}
              leading={<IconTile icon="time-outline" tone="neutral" />}
              title={formatRegion(search.region)}
              caption={describeSearch(search)}
              onPress={() => {
                sheet.close();
                restoreSearch(search);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </Column>
  );
}
