import { allowAnyone } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { getEnclosingRegion } from "./enclosingRegion.ts";
import {
  enclosingRegionSchema,
  markerListSchema,
  markerQuerySchema,
  viewQuerySchema,
} from "./schemas.ts";
import { listMarkers } from "./service.ts";

export const markerRoutes = [
  defineRoute({
    operationId: "listMarkers",
    summary: "List the map markers of a search inside a bounding box",
    method: "get",
    path: "/academies/markers",
    access: allowAnyone,
    query: markerQuerySchema,
    response: markerListSchema,
    async handle({ query }, { db }) {
      const items = await listMarkers(db, query);
      return { items, totalCount: items.reduce((sum, marker) => sum + marker.academyCount, 0) };
    },
  }),
  defineRoute({
    operationId: "getEnclosingRegion",
    summary: "Get the smallest district or province that holds the academies inside a bounding box",
    method: "get",
    path: "/regions/enclosing",
    access: allowAnyone,
    query: viewQuerySchema,
    response: enclosingRegionSchema,
    handle: ({ query }, { db }) => getEnclosingRegion(db, query),
  }),
];
