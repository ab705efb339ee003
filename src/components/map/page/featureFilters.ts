import type { Filter } from "protomaps-leaflet";

/** Matches features by their `class` attribute in the OpenMapTiles schema. */
export function createClassFilter(...classNames: string[]): Filter {
  return (_zoom, { props }) => typeof props.class === "string" && classNames.includes(props.class);
}

export function createAdminLevelFilter(adminLevel: number): Filter {
  return (_zoom, { props }) => props.admin_level === adminLevel && props.maritime !== 1;
}
