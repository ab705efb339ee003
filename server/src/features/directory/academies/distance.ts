import sql, { type Sql } from "sql-template-tag";
import { EARTH_RADIUS_M } from "../../../domain/geography.ts";

export interface Origin {
  lat?: number;
  lng?: number;
}

/** The distance in the projection, which a GiST index can order by. NULL without an origin. */
export function selectProjectedDistance(position: Sql, { lat, lng }: Origin): Sql {
  // As a subquery, the origin is projected once, not once for each row.
  return sql`(${position} <-> (SELECT project_position(${lat ?? null}, ${lng ?? null})))`;
}

/** Uses the projection's scale at the origin, so the error is under 0.1% for each 15 km. */
export function selectDistanceM(position: Sql, origin: Origin): Sql {
  const metersPerUnit = EARTH_RADIUS_M * Math.cos(((origin.lat ?? 0) * Math.PI) / 180);
  return sql`round(${selectProjectedDistance(position, origin)} * ${metersPerUnit})`;
}
