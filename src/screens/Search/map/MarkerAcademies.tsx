import { View } from "react-native";
import type { AcademySearchQuery } from "../../../api/academies";
import type { Schemas } from "../../../api/types";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { NextPageStatus } from "../../../components/layout/NextPageStatus";
import { expandBounds } from "../../../components/map/geography";
import { RADIUS } from "../../../constants/theme";
import { useAcademySearch } from "../../../hooks/api/useAcademies";
import { useMarkers } from "../../../hooks/api/useMarkers";
import { createStylesHook } from "../../../hooks/createStylesHook";
import {
  createFilterQuery,
  createPriceSelection,
  type SearchCriteria,
} from "../../../utils/directory/searchCriteria";
import { CardFallback } from "./CardFallback";
import { getMarkerId } from "./createMapMarker";

/** About 10 cm. The API refuses bounds with no width or height. */
const BOUNDS_MARGIN_DEGREES = 0.000001;

type LeafMarker = Exclude<Schemas["Marker"], { kind: "cluster" }>;

interface MarkerProps<Marker> {
  marker: Marker;
  criteria: SearchCriteria;
}

/** The cards of the academies that `marker` counts. */
export function MarkerAcademies({ marker, criteria }: MarkerProps<Schemas["Marker"]>) {
  if (marker.kind === "cluster") return <ClusterAcademies marker={marker} criteria={criteria} />;
  return <LeafAcademies marker={marker} criteria={criteria} />;
}

/** A cluster that remains at the highest zoom holds positions a few meters apart. */
function ClusterAcademies({ marker, criteria }: MarkerProps<Schemas["ClusterMarker"]>) {
  const query = useMarkers(
    createFilterQuery(criteria),
    expandBounds(marker.bounds, BOUNDS_MARGIN_DEGREES),
  );
  if (!query.data) return <CardFallback query={query} />;
  return (
    query.data.items
      // A strictly smaller count ends the recursion.
      .filter((member) => member.kind !== "dong" && member.academyCount < marker.academyCount)
      .map((member) => (
        <MarkerAcademies key={getMarkerId(member)} marker={member} criteria={criteria} />
      ))
  );
}

function createLeafQuery(marker: LeafMarker): AcademySearchQuery {
  if (marker.kind !== "dong") return { buildingLat: marker.lat, buildingLng: marker.lng };
  return { sido: marker.sido, sigungu: marker.sigungu, dong: marker.dong, precision: "dong" };
}

function LeafAcademies({ marker, criteria }: MarkerProps<LeafMarker>) {
  const styles = useStyles();
  const query = useAcademySearch({
    ...createFilterQuery(criteria),
    ...createLeafQuery(marker),
    sort: "tuition",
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
