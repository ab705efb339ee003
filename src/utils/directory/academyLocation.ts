import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { MAP_ZOOM } from "../map/geography";
import type { MapCamera, MapMarker } from "../map/messages";
import { formatRegion } from "./regions";

export interface AcademyLocation {
  name: string;
  address: string;
  marker: MapMarker;
  camera: MapCamera;
}

/** Uses a pin for an entrance or a building and a bubble for a dong. Null without a position. */
export function createAcademyLocation(academy: Schemas["Academy"]): AcademyLocation | null {
  const { id, name, dong, lat, lng } = academy;
  if (lat === null || lng === null) return null;

  const isDongOnly = academy.positionPrecision === "dong";
  const caption = t("map.marker.dongCaption");
  return {
    name,
    address: academy.address || formatRegion(academy),
    marker: isDongOnly
      ? { id, kind: "dong", lat, lng, text: dong ?? "", caption, label: caption }
      : { id, kind: "pin", lat, lng, text: name, label: name },
    camera: { center: { lat, lng }, zoom: isDongOnly ? MAP_ZOOM.dong : MAP_ZOOM.neighborhood },
  };
}
