import { useTranslation } from "react-i18next";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { clearRecentSearches, type RecentSearch } from "../../../state/recentSearches";
import { RecentSearchRows } from "./RecentSearchRows";

interface RecentSearchSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  onRestore: (search: RecentSearch) => unknown;
}

export function RecentSearchSheet({ isOpen, onClose, onRestore }: RecentSearchSheetProps) {
  const { t } = useTranslation();

  function clearSearches() {
    onClose();
    clearRecentSearches();
  }

  function restoreSearch(search: RecentSearch) {
    onClose();
    return onRestore(search);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("search.offline.recentTitle")}
      action={{ label: t("search.start.clearRecent"), onPress: clearSearches }}
    >
      <RecentSearchRows onSelect={restoreSearch} />
    </Sheet>
  );
}
