import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { Schemas } from "../../api/types";
import { DASHED_BORDER, RADIUS, SPACE } from "../../constants/theme";
import { useRegions } from "../../hooks/api/useRegions";
import { createStylesHook } from "../../hooks/createStylesHook";
import {
  containsRegion,
  formatSido,
  sortByProvince,
  type Region,
} from "../../utils/directory/regions";
import { formatNumber } from "../../utils/money";
import { QueryFallback } from "../layout/QueryFallback";
import { SkeletonBlock } from "../skeletons/Skeleton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const TILE_HEIGHT = 58;
const SKELETON_TILE_COUNT = 12;

/** A fixed share of the window keeps the sheet's height the same at every level. */
const WINDOW_HEIGHT_RATIO = 0.47;

interface RegionGridProps {
  parent: Region;
  value: Region;
  onSelect: (option: Schemas["Region"]) => unknown;
}

export function RegionGrid({ parent, value, onSelect }: RegionGridProps) {
  const styles = useStyles();
  const query = useRegions(parent);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const skeleton = (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={TILE_HEIGHT} radius={RADIUS.input} />
        </View>
      ))}
    </View>
  );

  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { height }]}
    >
      {!query.data && <QueryFallback query={query} skeleton={skeleton} />}
      <View style={styles.grid}>
        {sortByProvince(query.data?.items ?? []).map((option) => (
          <View key={option.name} style={styles.cell}>
            <RegionTile
              option={option}
              isSelected={containsRegion(option, value)}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

interface RegionTileProps {
  option: Schemas["Region"];
  isSelected: boolean;
  onPress: () => unknown;
}

function RegionTile({ option, isSelected, onPress }: RegionTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = option.level === "sido" ? formatSido(option.name) : option.name;
  const amount = formatNumber(option.academyCount);
  return (
    <Touchable
      aria-label={`${name}, ${t("search.resultCount", { count: option.academyCount, amount })}`}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text
        variant="secondary"
        weight="semiBold"
        color={isSelected ? "primaryText" : "text"}
        align="center"
      >
        {/* "성남시 분당구" breaks at its space on every platform. */}
        {name.replace(" ", "\n")}
      </Text>
      <Text variant="tag" weight="regular" color="textMuted" align="center" isTabular>
        {t("regions.academyCount", { amount })}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { marginHorizontal: -SPACE.xs },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "33.3%", padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    padding: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.neutralSoft,
  },
  selected: { ...DASHED_BORDER, borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
