import {
  CircleSymbolizer,
  exp,
  LineSymbolizer,
  PolygonSymbolizer,
  type PaintRule,
} from "protomaps-leaflet";
import { createAdminLevelFilter, createClassFilter } from "./featureFilters";
import type { Palette } from "./palette";

interface RoadStyle {
  classNames: string[];
  color: keyof Palette;
  minZoom: number;
  /** The width in pixels at zoom 14 and at zoom 19. */
  widths: [number, number];
}

/** In painting order. */
const ROAD_STYLES: RoadStyle[] = [
  { classNames: ["path", "service"], color: "road", minZoom: 15, widths: [0.7, 9] },
  { classNames: ["minor"], color: "road", minZoom: 13, widths: [1.4, 24] },
  { classNames: ["secondary", "tertiary"], color: "road", minZoom: 11, widths: [4, 52] },
  { classNames: ["primary"], color: "primaryRoad", minZoom: 9, widths: [6, 72] },
  { classNames: ["motorway", "trunk"], color: "motorway", minZoom: 6, widths: [6, 64] },
];
const CASING_MIN_ZOOM = 14;
const CASING_WIDTH = 1.5;

function createRoadRule(style: RoadStyle, color: string, extraWidth = 0): PaintRule {
  const getWidth = exp(1.5, [
    [6, 0.6],
    [14, style.widths[0]],
    [19, style.widths[1]],
  ]);
  return {
    dataLayer: "transportation",
    minzoom: style.minZoom,
    filter: createClassFilter(...style.classNames),
    symbolizer: new LineSymbolizer({
      color,
      width: (zoom) => getWidth(zoom) + extraWidth,
      lineCap: "round",
      lineJoin: "round",
    }),
  };
}

export function createPaintRules(palette: Palette): PaintRule[] {
  return [
    {
      dataLayer: "landcover",
      filter: createClassFilter("wood", "grass"),
      symbolizer: new PolygonSymbolizer({ fill: palette.vegetation }),
    },
    {
      dataLayer: "landuse",
      filter: createClassFilter("school", "university", "college"),
      symbolizer: new PolygonSymbolizer({ fill: palette.campus }),
    },
    { dataLayer: "water", symbolizer: new PolygonSymbolizer({ fill: palette.water }) },
    {
      dataLayer: "waterway",
      symbolizer: new LineSymbolizer({
        color: palette.water,
        width: exp(1.5, [
          [9, 0.6],
          [19, 14],
        ]),
      }),
    },
    {
      dataLayer: "building",
      minzoom: 15,
      symbolizer: new PolygonSymbolizer({ fill: palette.building }),
    },
    ...ROAD_STYLES.map((style) => ({
      ...createRoadRule(style, palette.roadCasing, CASING_WIDTH),
      minzoom: Math.max(style.minZoom, CASING_MIN_ZOOM),
    })),
    ...ROAD_STYLES.map((style) => createRoadRule(style, palette[style.color])),
    {
      dataLayer: "transportation",
      minzoom: 11,
      filter: createClassFilter("rail", "transit"),
      symbolizer: new LineSymbolizer({
        color: palette.rail,
        width: exp(1.2, [
          [11, 0.7],
          [19, 3],
        ]),
      }),
    },
    {
      dataLayer: "boundary",
      maxzoom: 14,
      filter: createAdminLevelFilter(4),
      symbolizer: new LineSymbolizer({ color: palette.boundary, width: 1 }),
    },
    {
      dataLayer: "boundary",
      minzoom: 10,
      maxzoom: 14,
      filter: createAdminLevelFilter(6),
      symbolizer: new LineSymbolizer({ color: palette.boundary, width: 0.7 }),
    },
    {
      dataLayer: "poi",
      minzoom: 13,
      filter: createClassFilter("railway"),
      symbolizer: new CircleSymbolizer({
        radius: 3,
        fill: palette.labelHalo,
        stroke: palette.stationLabel,
        width: 1.2,
      }),
    },
  ];
}
