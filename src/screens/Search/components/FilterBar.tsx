import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LocationFaultBanner } from "../../../components/permissions/LocationFaultBanner";
import { RegionChip } from "../../../components/regions/RegionChip";
import { Chip } from "../../../components/ui/Chip";
import { ChipRow } from "../../../components/ui/ChipRow";
import { Column, Row } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { SPACE } from "../../../constants/theme";
import { useSheet } from "../../../hooks/useSheet";
import { selectSearchRegion, useSearchStore } from "../../../state/search";
import { formatFilterValues, type SearchCriteria } from "../../../utils/directory/searchCriteria";
import type { SearchActions } from "../useSearchActions";
import { FilterSheet } from "./FilterSheet";

const MAIN_FILTER_NAMES = ["subject", "grade", "tuition"] as const;

interface FilterBarProps {
  criteria: SearchCriteria;
  actions: SearchActions;
  isMapShown: boolean;
  onToggleMap: () => void;
}

/** The region chip, the filter chips, and the switch between the list and the map. */
export function FilterBar({ criteria, actions, isMapShown, onToggleMap }: FilterBarProps) {
  const { t } = useTranslation();
  const storedRegion = useSearchStore((state) => state.region);
  const filterSheet = useSheet();
  const filterValues = formatFilterValues(criteria.filters);

  return (
    <>
      <Row gap="xs" style={styles.bar}>
        <Column fill style={styles.chips}>
          <ChipRow isScrollable>
            <RegionChip
              value={storedRegion}
              onChange={selectSearchRegion}
              isNearby={criteria.isNearby}
              onSelectNearby={actions.searchNearby}
            />
            {MAIN_FILTER_NAMES.map((name) => (
              <Chip
                key={name}
                label={filterValues[name] ?? t(`search.filters.${name}`)}
                isSelected={filterValues[name] !== null}
                onPress={filterSheet.open}
              />
            ))}
            {filterValues.capacity && (
              <Chip isSelected label={filterValues.capacity} onPress={filterSheet.open} />
            )}
          </ChipRow>
        </Column>
        <IconButton
          variant="round"
          icon={isMapShown ? "list" : "map-outline"}
          label={t(isMapShown ? "map.search.showList" : "map.search.showMap")}
          onPress={onToggleMap}
        />
      </Row>
      {actions.fault && (
        <Column style={styles.fault}>
          <LocationFaultBanner fault={actions.fault} onRetry={actions.retryLastChange} />
        </Column>
      )}
      <FilterSheet {...filterSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: SPACE.lg },
  chips: { paddingHorizontal: SPACE.lg },
  fault: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
