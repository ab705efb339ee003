import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const map: Translation<typeof ko.map> = {
  loadFailed: "The map could not be opened",
  outlineNotice: "Outline map without streets",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  myLocation: "My location",
  search: {
    label: "Map of academies",
    showMap: "Show map",
    showList: "Show list",
    searchThisArea: "Search this area",
    loading: "Finding academies",
    visibleCount: "{{amount}} in view",
    empty: "No academies to show here",
    emptyHint: "Zoom out or change the filters.",
    markersFailed: "Couldn't load academies",
    offline: "The map can't show academies offline",
    outsideKorea: "Your location is outside the map.",
    buildingTitle: "{{amount}} academies here",
    dongTitle: "{{amount}} in {{dong}}",
    dongNote:
      "These are grouped by neighborhood because their buildings aren't mapped. Open one for its address.",
    locating: "Finding your location",
  },
  marker: {
    count: "{{amount}} here",
    unknownPrice: "No price",
    academyLabel: "{{name}}, {{price}} a month",
    lowestPrice: "{{price}}+",
    dong: "{{amount}} in {{dong}}",
    dongCaption: "No exact location",
  },
  academy: {
    label: "Map of {{name}}",
    enlarge: "Open full map",
    recenter: "Back to the academy",
    dongOnly:
      "The building isn't mapped, so this shows only the neighborhood. Check the address before you go.",
    noPosition: "This academy has no location on the map.",
  },
};
