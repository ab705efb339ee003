import { hashKey } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { AcademyCardShapes } from "../../../components/academy/AcademyCardShapes";
import { PagedList } from "../../../components/layout/PagedList";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { useAcademySearch } from "../../../hooks/api/useAcademies";
import { createSavedResult, recordSearch } from "../../../state/recentSearches";
import { hasNamesake } from "../../../utils/directory/academyText";
import { getChildLevel } from "../../../utils/directory/regions";
import { createPriceSelection, type SearchCriteria } from "../../../utils/directory/searchCriteria";
import type { SearchActions } from "../useSearchActions";
import { useSearchQuery } from "../useSearchQuery";
import { NoResults } from "./NoResults";
import { ResultHeader } from "./ResultHeader";
import { SavedResults } from "./SavedResults";

interface ResultListProps {
  criteria: SearchCriteria;
  actions: SearchActions;
}

/** A card omits the levels of the region that the search names. A nearby card has a distance instead. */
function getFirstAreaLevel({ isNearby, region }: SearchCriteria) {
  return isNearby || region.dong ? null : getChildLevel(region);
}

export function ResultList({ criteria, actions }: ResultListProps) {
  const searchQuery = useSearchQuery(criteria);
  const { sort } = searchQuery;
  const hasOrigin = searchQuery.lat !== undefined;
  // A recent nearby search that was opened offline.
  const isOriginMissing = criteria.isNearby && !hasOrigin;
  const query = useAcademySearch(searchQuery, { isEnabled: !isOriginMissing });
  const { dataUpdatedAt } = query;
  const firstPage = query.data?.pages[0];
  const academies = query.data?.pages.flatMap((page) => page.items) ?? [];
  const priceSelection = useMemo(() => createPriceSelection(criteria.filters), [criteria.filters]);

  useEffect(() => {
    if (isOriginMissing || !firstPage?.totalCount) return;
    const savedResult = hasOrigin ? createSavedResult(firstPage.items, dataUpdatedAt) : undefined;
    recordSearch({ ...criteria, sort, savedResult });
  }, [criteria, sort, hasOrigin, isOriginMissing, firstPage, dataUpdatedAt]);

  const savedResults = <SavedResults criteria={criteria} actions={actions} />;
  if (isOriginMissing) return <ScrollContent>{savedResults}</ScrollContent>;

  return (
    <PagedList
      // A new search starts at the top of the list.
      key={hashKey([searchQuery])}
      query={query}
      header={
        (firstPage !== undefined || !query.isError) && (
          <ResultHeader result={firstPage} criteria={criteria} sort={sort} actions={actions} />
        )
      }
      renderItem={(academy) => (
        <AcademyCard
          academy={academy}
          priceSelection={priceSelection}
          firstAreaLevel={getFirstAreaLevel(criteria)}
          showsRoad={criteria.searchText !== "" || hasNamesake(academy, academies)}
        />
      )}
      skeleton={<AcademyCardShapes />}
      emptyState={<NoResults criteria={criteria} unknownCount={firstPage?.unknownCounts.total} />}
      offlineState={savedResults}
    />
  );
}
