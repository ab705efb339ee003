import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { LocationFaultBanner } from "../../../components/permissions/LocationFaultBanner";
import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { updateSearch, useSearchStore } from "../../../state/search";
import { formatNumber } from "../../../utils/money";
import { useSortSelection } from "../useSearchSort";
import { AccuracyNotice } from "./AccuracyNotice";
import { RegionPrompt } from "./RegionPrompt";
import { SortButton } from "./SortButton";
import { UnknownValuesOffer } from "./UnknownValuesOffer";

/** `result` is undefined while the first page loads. */
export function ResultHeader({ result }: { result: Schemas["AcademySearchResult"] | undefined }) {
  const { t } = useTranslation();
  const filters = useSearchStore((state) => state.filters);
  const { selectSort, isLocating, fault } = useSortSelection();
  return (
    <Column style={styles.header}>
      <Column gap="sm">
        <AccuracyNotice />
        <RegionPrompt />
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
        <SortButton isLocating={isLocating} onSelect={selectSort} />
      </Row>
      {fault && (
        <Column style={styles.fault}>
          <LocationFaultBanner fault={fault} onRetry={() => selectSort("distance")} />
        </Column>
      )}
      {result && (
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
  fault: { marginBottom: SPACE.md },
  summary: { paddingHorizontal: SPACE.xs },
});
