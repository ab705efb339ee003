import { allowAnyone } from "../../http/access.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { markerListSchema, markerQuerySchema } from "./schemas.ts";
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
];
