import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { useSheet } from "../../../hooks/useSheet";
import { useRecentSearchStore, type RecentSearch } from "../../../state/recentSearches";
import { RecentSearchSheet } from "./RecentSearchSheet";

/** Shown offline for a search that is not cached. It leads to the searches that are. */
export function NoSavedResults({ onRestore }: { onRestore: (search: RecentSearch) => unknown }) {
  const { t } = useTranslation();
  const hasRecentSearches = useRecentSearchStore((state) => state.searches.length > 0);
  const sheet = useSheet();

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
      <RecentSearchSheet {...sheet.props} onRestore={onRestore} />
    </Column>
  );
}
