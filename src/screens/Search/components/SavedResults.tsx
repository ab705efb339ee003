import { useTranslation } from "react-i18next";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Column } from "../../../components/ui/Flex";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { useSavedResult } from "../../../state/recentSearches";
import { formatAge } from "../../../utils/dates";
import { createPriceSelection, type SearchCriteria } from "../../../utils/directory/searchCriteria";
import type { SearchActions } from "../useSearchActions";
import { NoSavedResults } from "./NoSavedResults";

interface SavedResultsProps {
  criteria: SearchCriteria;
  actions: SearchActions;
}

/** The first page that `criteria` last returned from the phone's position, without distances. */
export function SavedResults({ criteria, actions }: SavedResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const savedResult = useSavedResult(criteria);
  const priceSelection = createPriceSelection(criteria.filters);

  return (
    <Column gap="md">
      {isOnline && (
        <Button icon="navigate" label={t("search.start.nearby")} onPress={actions.searchNearby} />
      )}
      {!isOnline && !savedResult && <NoSavedResults onRestore={actions.restoreSearch} />}
      {savedResult && (
        <Banner
          icon="time-outline"
          message={t("search.offline.earlierPosition")}
          caption={t("common.savedAt", { age: formatAge(new Date(savedResult.savedAtMs)) })}
        />
      )}
      {savedResult?.academies.map((academy) => (
        <AcademyCard key={academy.id} showsRoad academy={academy} priceSelection={priceSelection} />
      ))}
    </Column>
  );
}
