import { View } from "react-native";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { MAP_OVERLAY_SHADOW } from "../../../components/map/MapButton";
import { RADIUS } from "../../../constants/theme";
import { useAcademy } from "../../../hooks/api/useAcademies";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { createPriceSelection, type SearchFilters } from "../../../utils/directory/searchCriteria";
import { CardFallback } from "./CardFallback";

interface SelectedAcademyCardProps {
  academyId: string;
  filters: SearchFilters;
}

export function SelectedAcademyCard({ academyId, filters }: SelectedAcademyCardProps) {
  const styles = useStyles();
  const priceSelection = createPriceSelection(filters);
  const query = useAcademy(academyId, priceSelection);
  return (
    <View style={styles.frame}>
      {query.data ? (
        <AcademyCard
          academy={{ ...query.data, distanceM: null, isDistanceApproximate: false }}
          priceSelection={priceSelection}
        />
      ) : (
        <CardFallback query={query} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
}));
