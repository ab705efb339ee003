import type { LabelSymbolizer } from "protomaps-leaflet";
import { regions } from "../../../locales/ko/regions";

const SHORT_SIDO_NAMES: Partial<Record<string, string>> = regions.sido;

function shortenName(name: string): string {
  return (
    SHORT_SIDO_NAMES[name] ??
    name.replace("초등학교", "초").replace("중학교", "중").replace("고등학교", "고")
  );
}

/** Labels provinces and schools by their common short names, so that more labels fit. */
export class ShortNameSymbolizer implements LabelSymbolizer {
  constructor(private readonly symbolizer: LabelSymbolizer) {}

  place: LabelSymbolizer["place"] = (layout, geometry, feature) => {
    const { name } = feature.props;
    if (typeof name !== "string") return undefined;
    return this.symbolizer.place(layout, geometry, {
      ...feature,
      props: { name: shortenName(name) },
    });
  };
}
