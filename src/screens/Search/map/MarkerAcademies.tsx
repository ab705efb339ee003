import { View } from "react-native";
import type { AcademySearchQuery } from "../../../api/academies";
import type { Schemas } from "../../../api/types";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { NextPageStatus } from "../../../components/layout/NextPageStatus";
import { RADIUS } from "../../../constants/theme";
import { useAcademySearch } from "../../../hooks/api/useAcademies";
import { createStylesHook } from "../../../hooks/createStylesHook";
import {
  createFilterQuery,
  createPriceSelection,
  type SearchCriteria,
} from "../../../utils/directory/searchCriteria";
import { CardFallback } from "./CardFallback";

interface MarkerAcademiesProps {
  marker: Schemas["Marker"];
  criteria: SearchCriteria;
}

function createMarkerQuery(marker: Schemas["Marker"]): AcademySearchQuery {
  switch (marker.kind) {
    case "academy":
    case "building":
      return { buildingLat: marker.lat, buildingLng: marker.lng };
    case "dong":
      return { sido: marker.sido, sigungu: marker.sigungu, dong: marker.dong, precision: "dong" };
    case "cluster": {
      const { south, west, north, east } = marker.bounds;
      return { clusterSouth: south, clusterWest: west, clusterNorth: north, clusterEast: east };
    }
  }
}

/** The cards of the academies that `marker` counts. */
export function MarkerAcademies({ marker, criteria }: MarkerAcademiesProps) {
  const styles = useStyles();
  const query = useAcademySearch({
    ...createFilterQuery(criteria),
    ...createMarkerQuery(marker),
  });
  if (!query.data) return <CardFallback query={query} />;

  const priceSelection = createPriceSelection(criteria.filters);
  const academies = query.data.pages.flatMap((page) => page.items);
  return (
    <>
      {academies.map((academy) => (
        <View key={academy.id} style={styles.frame}>
          <AcademyCard academy={academy} priceSelection={priceSelection} />
        </View>
      ))}
      {query.hasNextPage && <NextPageStatus query={query} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
