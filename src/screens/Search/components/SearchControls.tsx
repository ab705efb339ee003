import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MAX_NAME_QUERY_LENGTH } from "../../../api/academies";
import { SearchField } from "../../../components/forms/SearchField";
import { RegionChip } from "../../../components/regions/RegionChip";
import { Chip } from "../../../components/ui/Chip";
import { ChipRow } from "../../../components/ui/ChipRow";
import { Column } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { SPACE } from "../../../constants/theme";
import { useSheet } from "../../../hooks/useSheet";
import {
  setNameQuery,
  updateSearch,
  useSearchSessionStore,
  useSearchStore,
} from "../../../state/search";
import { formatFilterValues } from "../../../utils/directory/searchCriteria";
import { FilterSheet } from "./FilterSheet";

const FILTER_NAMES = ["subject", "grade", "tuition", "capacity"] as const;

/** The name input, the region chip and a chip for each filter. */
export function SearchControls() {
  const { t } = useTranslation();
  const { region, filters } = useSearchStore();
  const nameQuery = useSearchSessionStore((state) => state.nameQuery);
  const filterSheet = useSheet();
  const filterValues = formatFilterValues(filters);

  return (
    <Column gap="xs" style={styles.controls}>
      <SearchField
        label={t("search.nameLabel")}
        maxLength={MAX_NAME_QUERY_LENGTH}
        value={nameQuery}
        onChange={setNameQuery}
        trailing={
          <IconButton
            icon="options-outline"
            color="primaryText"
            label={t("search.filters.title")}
            onPress={filterSheet.open}
          />
        }
      />
      <ChipRow isScrollable>
        <RegionChip value={region} onChange={(value) => updateSearch({ region: value })} />
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={filterValues[name] ?? t(`search.filters.${name}`)}
            isSelected={filterValues[name] !== null}
            onPress={filterSheet.open}
          />
        ))}
      </ChipRow>
      <FilterSheet {...filterSheet.props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
