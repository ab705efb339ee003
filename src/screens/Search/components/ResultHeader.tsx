import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { updateSearch } from "../../../state/search";
import type { SearchCriteria } from "../../../utils/directory/searchCriteria";
import { formatNumber } from "../../../utils/money";
import type { SearchActions } from "../useSearchActions";
import { AccuracyNotice } from "./AccuracyNotice";
import { RegionPrompt } from "./RegionPrompt";
import { SortButton } from "./SortButton";
import { SportsSchoolNotice } from "./SportsSchoolNotice";
import { UnknownValuesOffer } from "./UnknownValuesOffer";

interface ResultHeaderProps {
  /** Undefined while the first page loads. */
  result: Schemas["AcademySearchResult"] | undefined;
  criteria: SearchCriteria;
  sort: Schemas["AcademySort"];
  actions: SearchActions;
}

export function ResultHeader({ result, criteria, sort, actions }: ResultHeaderProps) {
  const { t } = useTranslation();
  const { region, isNearby, filters, searchText } = criteria;
  const isEmpty = result?.totalCount === 0;
  // With a position and no text to match, relevance is distance.
  const isNearestFirst = sort === "relevance" && isNearby && searchText === "";
  return (
    <Column style={styles.header}>
      <Column gap="sm">
        {result?.isSportsSchoolSearch ? <SportsSchoolNotice /> : !isEmpty && <AccuracyNotice />}
        {!region.sido && !isNearby && searchText === "" && (
          <RegionPrompt onSelectNearby={actions.searchNearby} />
        )}
      </Column>
      <Row gap="sm" justify="space-between" style={styles.summary}>
        {result ? (
          <Text role="heading" aria-live="polite" variant="heading">
            {t("search.resultCount", {
              count: result.totalCount,
              amount: formatNumber(result.totalCount),
            })}
          </Text>
        ) : (
          <SkeletonBlock width={88} height={18} />
        )}
        <SortButton
          sort={isNearestFirst ? "distance" : sort}
          isLocating={actions.isLocating}
          onSelect={actions.selectSort}
        />
      </Row>
      {/* An empty list makes this offer itself. */}
      {result && !isEmpty && (
        <UnknownValuesOffer
          filters={filters}
          unknownCounts={result.unknownCounts}
          onChange={(value) => updateSearch({ filters: value })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The last row's touch target already leaves a gap above the first card.
  header: { marginBottom: -SPACE.md },
  summary: { paddingHorizontal: SPACE.xs },
});
