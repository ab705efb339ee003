import sql, { type Sql } from "sql-template-tag";
import { selectOpaqueValue } from "../../db/opaqueValue.ts";
import { EARTH_RADIUS_M } from "../../domain/geography.ts";

export interface Origin {
  lat?: number;
  lng?: number;
}

/** The distance in the projection, which a GiST index can order by. NULL without an origin. */
export function selectProjectedDistance(position: Sql, { lat, lng }: Origin): Sql {
  // As a subquery, the origin is also projected once, not once for each row.
  const origin = selectOpaqueValue(sql`project_position(${lat ?? null}, ${lng ?? null})`);
  return sql`(${position} <-> ${origin})`;
}

/** Uses the projection's scale at the origin, so the error is under 0.1% for each 15 km. */
export function selectDistanceM(position: Sql, origin: Origin): Sql {
  const metersPerUnit = EARTH_RADIUS_M * Math.cos(((origin.lat ?? 0) * Math.PI) / 180);
  return sql`round(${selectProjectedDistance(position, origin)} * ${metersPerUnit})`;
}
