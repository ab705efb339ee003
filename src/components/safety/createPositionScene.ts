import type { LocatedState } from "../../utils/childLocation";
import { MAP_ZOOM } from "../../utils/map/geography";

/** The props of a MapView that shows a child's position with its accuracy. */
export function createPositionScene(state: LocatedState, childName: string, label: string) {
  const { lat, lng, accuracyM } = state.position;
  const isMuted = state.status !== "live";
  return {
    label,
    initialCamera: { center: { lat, lng }, zoom: MAP_ZOOM.street },
    markers: [{ id: "child", kind: "person" as const, lat, lng, text: childName, label, isMuted }],
    circles: accuracyM === null ? [] : [{ lat, lng, radiusM: accuracyM, isMuted }],
  };
}
