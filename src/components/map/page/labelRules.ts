import {
  CenteredTextSymbolizer,
  GeomType,
  LineLabelPlacement,
  LineLabelSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  TextPlacements,
  type LabelRule,
} from "protomaps-leaflet";
import { HTML_FONT_FAMILY } from "../../../constants/theme";
import { createClassFilter } from "./featureFilters";
import type { Palette } from "./palette";
import { ShortNameSymbolizer } from "./ShortNameSymbolizer";

const LABEL_PADDING = 3;

/** In priority order: a label is dropped when it would overlap an earlier one. */
export function createLabelRules(palette: Palette): LabelRule[] {
  const createTextStyle = (fill: string, fontSize: number, fontWeight = 400) => ({
    fill,
    fontSize,
    fontWeight,
    fontFamily: HTML_FONT_FAMILY,
    stroke: palette.labelHalo,
    width: 1.5,
  });
  const createPointLabel = (fill: string, fontSize: number, fontWeight?: number) =>
    new Padding(
      LABEL_PADDING,
      new ShortNameSymbolizer(
        new CenteredTextSymbolizer(createTextStyle(fill, fontSize, fontWeight)),
      ),
    );
  const roadLabel = new LineLabelSymbolizer({
    ...createTextStyle(palette.minorLabel, 11),
    position: LineLabelPlacement.Center,
  });

  return [
    {
      dataLayer: "place",
      maxzoom: 8,
      filter: createClassFilter("province", "state"),
      symbolizer: createPointLabel(palette.cityLabel, 12, 700),
    },
    {
      dataLayer: "place",
      filter: createClassFilter("island"),
      symbolizer: createPointLabel(palette.minorLabel, 11, 600),
    },
    {
      dataLayer: "place",
      minzoom: 9,
      maxzoom: 13,
      filter: createClassFilter("city"),
      symbolizer: createPointLabel(palette.cityLabel, 13, 700),
    },
    {
      dataLayer: "place",
      minzoom: 11,
      maxzoom: 14,
      filter: createClassFilter("borough"),
      symbolizer: createPointLabel(palette.cityLabel, 13, 700),
    },
    {
      dataLayer: "poi",
      minzoom: 14,
      filter: createClassFilter("railway"),
      symbolizer: new OffsetTextSymbolizer({
        ...createTextStyle(palette.stationLabel, 12, 700),
        offsetX: 7,
        placements: [TextPlacements.E],
      }),
    },
    {
      dataLayer: "place",
      minzoom: 13,
      filter: createClassFilter("town", "suburb", "quarter"),
      symbolizer: createPointLabel(palette.minorLabel, 12),
    },
    {
      dataLayer: "place",
      minzoom: 14,
      filter: createClassFilter("village"),
      symbolizer: createPointLabel(palette.minorLabel, 11),
    },
    {
      dataLayer: "water_name",
      filter: (_zoom, feature) => feature.geomType === GeomType.Point,
      symbolizer: createPointLabel(palette.waterLabel, 12),
    },
    {
      dataLayer: "poi",
      minzoom: 15,
      filter: createClassFilter("school", "library"),
      symbolizer: createPointLabel(palette.schoolLabel, 11),
    },
    {
      dataLayer: "transportation_name",
      minzoom: 15,
      filter: createClassFilter("motorway", "trunk", "primary", "secondary", "tertiary"),
      symbolizer: roadLabel,
    },
    {
      dataLayer: "poi",
      minzoom: 16,
      filter: createClassFilter("park"),
      symbolizer: createPointLabel(palette.parkLabel, 11),
    },
    {
      dataLayer: "transportation_name",
      minzoom: 16,
      filter: createClassFilter("minor"),
      symbolizer: roadLabel,
    },
  ];
}
