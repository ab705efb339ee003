import sql, { type Sql } from "sql-template-tag";
import { EARTH_RADIUS_M } from "../../../domain/geography.ts";
import type { Bounds } from "../regions/schemas.ts";

export interface Origin {
  lat?: number;
  lng?: number;
}

/** The projection's scale at the origin. The error is under 0.1% for each 15 km from there. */
function getMetersPerUnit({ lat = 0 }: Origin): number {
  return EARTH_RADIUS_M * Math.cos((lat * Math.PI) / 180);
}

function projectOrigin({ lat, lng }: Origin): Sql {
  return sql`project_position(${lat}, ${lng})`;
}

/** Measures to the dong's point when `position` is NULL. NULL without an origin. */
export function selectDistanceM(position: Sql, dongKey: Sql, origin: Origin): Sql {
  if (origin.lat === undefined) return sql`NULL::float8`;
  const dongPosition = sql`(SELECT position FROM areas WHERE area_key = ${dongKey} AND name <> '')`;
  const distance = sql`COALESCE(${position}, ${dongPosition}) <-> ${projectOrigin(origin)}`;
  return sql`round((${distance}) * ${getMetersPerUnit(origin)})`;
}

export function matchRadius(position: Sql, origin: Origin, radiusM: number): Sql {
  return sql`${position} <@ circle(${projectOrigin(origin)}, ${radiusM / getMetersPerUnit(origin)})`;
}

/** Includes the edges, on which a cluster's outermost academies lie. */
export function matchBounds(position: Sql, { south, west, north, east }: Partial<Bounds>): Sql {
  return sql`${position} <@ box(project_position(${south}, ${west}), project_position(${north}, ${east}))`;
}
