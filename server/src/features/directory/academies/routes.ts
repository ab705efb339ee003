import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAnyone } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { academySchema } from "./schemas.ts";
import { priceSelectionSchema, searchQuerySchema, searchResultSchema } from "./searchSchemas.ts";
import { getAcademy, searchAcademies } from "./service.ts";

export const academyRoutes = [
  defineRoute({
    operationId: "searchAcademies",
    summary: "Search the open academies",
    method: "get",
    path: "/academies",
    access: allowAnyone,
    query: searchQuerySchema,
    response: searchResultSchema,
    handle: ({ query }, { db }) => searchAcademies(db, query),
  }),

  defineRoute({
    operationId: "getAcademy",
    summary: "Read an open or closed academy, priced for a subject and grade band",
    method: "get",
    path: "/academies/{academyId}",
    access: allowAnyone,
    params: academyParamsSchema,
    query: priceSelectionSchema,
    response: academySchema,
    handle: ({ params, query }, context) => getAcademy(context, params.academyId, query),
  }),
];
