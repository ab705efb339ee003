import { t } from "i18next";
import type { Schemas } from "../../../api/types";
import type { MapMarker } from "../../../utils/map/messages";
import { formatSido } from "../../../utils/directory/regions";
import { formatCompactMoney, formatMoney, formatNumber } from "../../../utils/money";

type MarkerContent = Pick<MapMarker, "text" | "caption" | "areaNames" | "label" | "isMuted">;

export function getMarkerId({ kind, lat, lng }: Schemas["Marker"]): string {
  return `${kind}:${lat},${lng}`;
}

function formatMarkerContent(marker: Schemas["Marker"]): MarkerContent {
  const amount = formatNumber(marker.academyCount);
  switch (marker.kind) {
    case "academy": {
      const { name, monthlyTotalKRW } = marker;
      if (monthlyTotalKRW === null)
        return { text: t("map.marker.unknownPrice"), label: name, isMuted: true };
      return {
        text: formatCompactMoney(monthlyTotalKRW),
        label: t("map.marker.academyLabel", { name, price: formatMoney(monthlyTotalKRW) }),
      };
    }
    case "building": {
      const label = t("map.search.buildingTitle", { amount });
      if (marker.lowestMonthlyTotalKRW === null)
        return { text: t("map.marker.unknownPrice"), label, isMuted: true };
      const price = formatCompactMoney(marker.lowestMonthlyTotalKRW);
      return { text: t("map.marker.lowestPrice", { price }), label };
    }
    case "dong": {
      const text = t("map.marker.dong", { dong: marker.dong, amount });
      const caption = t("map.marker.dongCaption");
      return { text, caption, areaNames: [marker.dong], label: `${text}, ${caption}` };
    }
    case "cluster": {
      const areaNames = marker.areaNames.map(formatSido);
      return {
        text: amount,
        areaNames,
        label: [...areaNames, t("map.marker.count", { amount })].join(", "),
      };
    }
  }
}

export function createMapMarker(marker: Schemas["Marker"], isSelected: boolean): MapMarker {
  const { kind, lat, lng, academyCount } = marker;
  return {
    id: getMarkerId(marker),
    kind,
    lat,
    lng,
    count: academyCount,
    isSelected,
    ...formatMarkerContent(marker),
  };
}
