import type { Database } from "../../../db/query.ts";
import { getArea, type AreaLevel } from "../regions/areaKeys.ts";
import { createCellMarker } from "./createCellMarker.ts";
import { mergeClusters } from "./mergeClusters.ts";
import { listAreaClusters, listDongClusters, listDongMarkers, listGridCells } from "./queries.ts";
import type { ClusterMarker, Marker, MarkerQuery } from "./schemas.ts";

/** The widest view that shows each kind of marker. One degree is about 100 km. */
const MAX_SPAN_DEGREES = { street: 0.06, dong: 0.15, selectedDong: 0.35, sigungu: 1.2 };

/** How many markers fit along the longer side of a phone's map. It also bounds the response. */
const MAX_MARKERS_PER_SIDE = 14;

/** 2 ** -20 degrees is about 10 cm. */
const MIN_CELL_SIZE_EXPONENT = -20;

/** The level that suits the view, or a narrower one that divides the selected region. */
function chooseAreaLevel(query: MarkerQuery, spanDegrees: number): AreaLevel {
  if (spanDegrees <= MAX_SPAN_DEGREES.dong) return "dong";

  const isWideView = spanDegrees > MAX_SPAN_DEGREES.sigungu;
  switch (getArea(query).level) {
    case "country":
      return isWideView ? "sido" : "sigungu";
    case "sido":
      return "sigungu";
    case "sigungu":
      return isWideView ? "sigungu" : "dong";
    case "dong":
      return "dong";
  }
}

/** A view inside a large county or province can miss its center, and then shows narrower areas. */
async function listVisibleClusters(
  db: Database,
  level: AreaLevel,
  query: MarkerQuery,
): Promise<ClusterMarker[]> {
  if (level === "dong") return listDongClusters(db, query);

  const clusters = await listAreaClusters(db, level, query);
  if (clusters.length > 0) return clusters;
  return listVisibleClusters(db, level === "sido" ? "sigungu" : "dong", query);
}

export async function listMarkers(db: Database, query: MarkerQuery): Promise<Marker[]> {
  const spanDegrees = Math.max(query.north - query.south, query.east - query.west);
  const spacingDegrees = spanDegrees / MAX_MARKERS_PER_SIDE;
  // The view that fits a large selected dong would otherwise show a single cluster.
  const maxPinSpanDegrees = query.dong ? MAX_SPAN_DEGREES.selectedDong : MAX_SPAN_DEGREES.street;

  if (spanDegrees <= maxPinSpanDegrees) {
    // A power of two keeps the grid, and so the clusters, fixed while the map pans.
    const exponent = Math.max(Math.ceil(Math.log2(spacingDegrees)), MIN_CELL_SIZE_EXPONENT);
    const cells = await listGridCells(db, query, 2 ** exponent);
    return [...cells.map(createCellMarker), ...(await listDongMarkers(db, query))];
  }
  const clusters = await listVisibleClusters(db, chooseAreaLevel(query, spanDegrees), query);
  return mergeClusters(clusters, spacingDegrees);
}
