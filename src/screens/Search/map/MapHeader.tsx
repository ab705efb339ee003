import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { MAP_OVERLAY_SHADOW } from "../../../components/map/MapButton";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../../constants/theme";
import type { useMarkers } from "../../../hooks/api/useMarkers";
import { createStylesHook } from "../../../hooks/createStylesHook";
import type { Action } from "../../../hooks/useAction";
import { useColors } from "../../../hooks/useColors";
import { formatNumber } from "../../../utils/money";

interface MapHeaderProps {
  query: ReturnType<typeof useMarkers>;
  /** When set, the "Search this area" button replaces the result count. */
  onSearchArea?: Action;
}

export function MapHeader({ query, onSearchArea }: MapHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onSearchArea ? (
        <Button
          icon="refresh"
          label={t("map.search.searchThisArea")}
          onPress={onSearchArea}
          style={styles.button}
        />
      ) : (
        <ResultCount query={query} />
      )}
    </View>
  );
}

function ResultCount({ query }: Pick<MapHeaderProps, "query">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  if (query.isError) return null;
  return (
    <Row gap="sm" style={styles.count}>
      {(query.isPending || query.isFetching) && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
      )}
      <Text aria-live="polite" variant="secondary" weight="semiBold">
        {query.data
          ? t("map.search.visibleCount", { amount: formatNumber(query.data.totalCount) })
          : t("map.search.loading")}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: "absolute",
    top: SPACE.md,
    left: SPACE.md,
    right: MIN_TOUCH_SIZE + SPACE.xxl,
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    backgroundColor: colors.text,
    borderRadius: RADIUS.pill,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
  count: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
}));
