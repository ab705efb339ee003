import { z } from "zod";
import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAnyone } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { buildingAcademySchema } from "./schemas.ts";
import { listBuildingAcademies } from "./service.ts";

export const buildingRoutes = [
  defineRoute({
    operationId: "listBuildingAcademies",
    summary: "List the other open academies at an academy's road address",
    method: "get",
    path: "/academies/{academyId}/building-academies",
    access: allowAnyone,
    params: academyParamsSchema,
    response: z.object({ items: z.array(buildingAcademySchema) }),
    handle: async ({ params }, { db }) => ({
      items: await listBuildingAcademies(db, params.academyId),
    }),
  }),
];
