import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { getClosingPreview } from "./queries.ts";
import { closingPreviewSchema } from "./schemas.ts";
import { closeOwnAccount } from "./service.ts";

export const closingRoutes: Route[] = [
  defineRoute({
    operationId: "getClosingPreview",
    summary: "Count the people and inquiries that closing the academy account affects",
    method: "get",
    path: "/academies/{academyId}/closing",
    access: allowAcademyMember("manageAccount"),
    params: academyParamsSchema,
    response: closingPreviewSchema,
    handle: ({ actor }, { db }) => getClosingPreview(db, actor.accountId),
  }),

  defineRoute({
    operationId: "closeAcademyAccount",
    summary: "Close the academy account, which ends every membership",
    method: "post",
    path: "/academies/{academyId}/closing",
    access: allowAcademyMember("manageAccount"),
    params: academyParamsSchema,
    handle: ({ actor }, context) => closeOwnAccount(context, actor),
  }),
];
