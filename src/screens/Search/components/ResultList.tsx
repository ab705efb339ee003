import { hashKey } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { AcademyCardShapes } from "../../../components/academy/AcademyCardShapes";
import { PagedList } from "../../../components/layout/PagedList";
import { useAcademySearch } from "../../../hooks/api/useAcademies";
import { recordSearch } from "../../../state/recentSearches";
import { useSearchStore } from "../../../state/search";
import { createPriceSelection } from "../../../utils/directory/searchCriteria";
import { useSearchCriteria } from "../useSearchCriteria";
import { useSearchQuery } from "../useSearchQuery";
import { NoResults } from "./NoResults";
import { NoSavedResults } from "./NoSavedResults";
import { ResultHeader } from "./ResultHeader";

export function ResultList() {
  const criteria = useSearchCriteria();
  const sort = useSearchStore((state) => state.sort);
  const searchQuery = useSearchQuery(criteria);
  const query = useAcademySearch(searchQuery);
  const firstPage = query.data?.pages[0];
  const hasResults = Boolean(firstPage?.totalCount);
  const priceSelection = useMemo(() => createPriceSelection(criteria.filters), [criteria.filters]);

  useEffect(() => {
    if (hasResults) recordSearch({ ...criteria, sort });
  }, [hasResults, criteria, sort]);

  return (
    <PagedList
      // A new search starts at the top of the list.
      key={hashKey([searchQuery])}
      query={query}
      header={(firstPage !== undefined || !query.isError) && <ResultHeader result={firstPage} />}
      renderItem={(academy) => (
        <AcademyCard
          academy={academy}
          priceSelection={priceSelection}
          showsProvince={!criteria.region.sido}
        />
      )}
      skeleton={<AcademyCardShapes />}
      emptyState={<NoResults criteria={criteria} />}
      offlineState={<NoSavedResults />}
    />
  );
}
