import type { ClusterMarker } from "./schemas.ts";

function combineClusters(larger: ClusterMarker, smaller: ClusterMarker): ClusterMarker {
  return {
    ...larger,
    academyCount: larger.academyCount + smaller.academyCount,
    areaNames: [...larger.areaNames, ...smaller.areaNames],
    bounds: {
      south: Math.min(larger.bounds.south, smaller.bounds.south),
      west: Math.min(larger.bounds.west, smaller.bounds.west),
      north: Math.max(larger.bounds.north, smaller.bounds.north),
      east: Math.max(larger.bounds.east, smaller.bounds.east),
    },
  };
}

/** Merges each of `clusters`, sorted largest first, into a larger one that it would overlap. */
export function mergeClusters(
  clusters: ClusterMarker[],
  minSpacingDegrees: number,
): ClusterMarker[] {
  const mergedClusters: ClusterMarker[] = [];
  for (const cluster of clusters) {
    const index = mergedClusters.findIndex(
      ({ lat, lng }) =>
        Math.abs(lat - cluster.lat) < minSpacingDegrees &&
        Math.abs(lng - cluster.lng) < minSpacingDegrees,
    );
    const overlappedCluster = mergedClusters[index];
    if (overlappedCluster) mergedClusters[index] = combineClusters(overlappedCluster, cluster);
    else mergedClusters.push(cluster);
  }
  return mergedClusters;
}
