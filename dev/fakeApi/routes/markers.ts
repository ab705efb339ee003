import type { ResponseBody, Schemas } from "../../../src/api/types";
import { sumBy } from "../../../src/utils/collections";
import type { FakeHandlers } from "../types";

export function createMarkerRoutes() {
  const items: Schemas["Marker"][] = [];
  const enclosingRegion: ResponseBody<"getEnclosingRegion"> = { sido: null, sigungu: null };

  const handlers: FakeHandlers = {
    listMarkers: () => ({ items, totalCount: sumBy(items, (marker) => marker.academyCount) }),
    getEnclosingRegion: () => enclosingRegion,
  };
  return { handlers, items, enclosingRegion };
}
