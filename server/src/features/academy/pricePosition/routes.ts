import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { pricePositionQuerySchema, pricePositionReportSchema } from "./schemas.ts";
import { getPricePosition } from "./service.ts";

export const pricePositionRoutes: Route[] = [
  defineRoute({
    operationId: "getPricePosition",
    summary: "Compare the academy's monthly tuition with its neighborhood and city",
    method: "get",
    path: "/academies/{academyId}/price-position",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    query: pricePositionQuerySchema,
    response: pricePositionReportSchema,
    handle: ({ params, query }, { db }) => getPricePosition(db, params.academyId, query),
  }),
];
