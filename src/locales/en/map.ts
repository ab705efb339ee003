import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const map: Translation<typeof ko.map> = {
  loadFailed: "The map could not be opened",
  outlineNotice: "Outline map without streets",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
};
