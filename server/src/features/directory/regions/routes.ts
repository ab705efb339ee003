import { z } from "zod";
import { allowAnyone } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { getArea } from "./areaKeys.ts";
import { listRegions } from "./queries.ts";
import { regionQuerySchema, regionSchema } from "./schemas.ts";

export const regionRoutes = [
  defineRoute({
    operationId: "listRegions",
    summary: "List the provinces, districts or neighborhoods that have an open academy",
    method: "get",
    path: "/regions",
    access: allowAnyone,
    query: regionQuerySchema,
    response: z.object({ items: z.array(regionSchema) }),
    handle: async ({ query }, { db }) => ({ items: await listRegions(db, getArea(query)) }),
  }),
];
