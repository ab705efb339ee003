import Supercluster from "supercluster";
import { MAP_ZOOM } from "../../../utils/map/geography";
import type { MapMarker } from "../../../utils/map/messages";

const CLUSTER_RADIUS_PX = 58;
const TILE_SIZE_PX = 256;
/** The zooms at which the server returns districts, dongs, and then ever smaller groups of buildings. */
const SERVER_CLUSTER_ZOOMS = [10, 13, 15, 17, MAP_ZOOM.max];

export interface MarkerGroup {
  /** What is drawn: the only member, or a cluster that counts the members. */
  marker: MapMarker;
  memberIds: string[];
  /** The zoom at which the group splits, or null when it never does. */
  expansionZoom: number | null;
}

function isClusterable({ kind, isSelected }: MapMarker, zoom: number): boolean {
  if (isSelected) return false;
  // At street level, a cluster would claim a position that a dong's academies do not have.
  if (kind === "dong") return zoom < MAP_ZOOM.dong;
  return kind === "academy" || kind === "building" || kind === "cluster";
}

function createSingleGroup(marker: MapMarker, zoom: number): MarkerGroup {
  const nextZoom = SERVER_CLUSTER_ZOOMS.find((clusterZoom) => clusterZoom > zoom) ?? null;
  return {
    marker,
    memberIds: [marker.id],
    expansionZoom: marker.kind === "cluster" ? nextZoom : null,
  };
}

function getAcademyCount(marker: MapMarker): number {
  return marker.count ?? 1;
}

/** `members` must be sorted with the largest first, which is the order of the area names. */
function createClusterMarker(members: MapMarker[], [lng = 0, lat = 0]: number[]): MapMarker {
  const count = members.reduce((sum, member) => sum + getAcademyCount(member), 0);
  const areaNames = members.flatMap((member) => member.areaNames ?? []);
  const text = count.toLocaleString("en-US");
  const label = [...areaNames, text].join(", ");
  return { id: `${lat},${lng}`, kind: "cluster", lat, lng, count, areaNames, text, label };
}

function createClusterGroup(
  index: Supercluster<MapMarker, object>,
  clusterId: number,
  coordinates: number[],
): MarkerGroup {
  const members = index
    .getLeaves(clusterId, Infinity)
    .map((leaf) => leaf.properties)
    .sort((first, second) => getAcademyCount(second) - getAcademyCount(first));
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  return {
    marker: createClusterMarker(members, coordinates),
    memberIds: members.map((member) => member.id),
    expansionZoom: expansionZoom <= MAP_ZOOM.max ? expansionZoom : null,
  };
}

/** Merges the search results that would overlap at `zoom`. */
export function clusterMarkers(markers: MapMarker[], zoom: number): MarkerGroup[] {
  const index = new Supercluster<MapMarker, object>({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    minZoom: zoom,
    maxZoom: MAP_ZOOM.max,
  });
  index.load(
    markers
      .filter((marker) => isClusterable(marker, zoom))
      .map((marker) => ({
        type: "Feature",
        properties: marker,
        geometry: { type: "Point", coordinates: [marker.lng, marker.lat] },
      })),
  );

  const clusteredGroups = index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties, geometry }) =>
      "cluster" in properties
        ? createClusterGroup(index, properties.cluster_id, geometry.coordinates)
        : createSingleGroup(properties, zoom),
    );
  const otherMarkers = markers.filter((marker) => !isClusterable(marker, zoom));
  return [...clusteredGroups, ...otherMarkers.map((marker) => createSingleGroup(marker, zoom))];
}
