import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createPageSchema } from "../../../http/pagination.ts";
import { changeQuerySchema, changeSchema } from "./schemas.ts";
import { listChanges } from "./service.ts";

export const changeRecordRoutes: Route[] = [
  defineRoute({
    operationId: "listChanges",
    summary: "List who changed an academy's money, students and members, newest first",
    method: "get",
    path: "/academies/{academyId}/changes",
    // Events about students also state their fees.
    access: allowAcademyMember("manageBilling"),
    params: academyParamsSchema,
    query: changeQuerySchema,
    response: createPageSchema(changeSchema),
    handle: ({ actor, query, language }, { db }) => listChanges(db, actor, query, language),
  }),
];
