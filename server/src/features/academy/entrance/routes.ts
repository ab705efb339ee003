import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { entranceSchema, pointSchema } from "./schemas.ts";
import { getEntrance, reissueEntranceCode, setEntrance } from "./service.ts";

export const entranceRoutes = [
  defineRoute({
    operationId: "getEntrance",
    summary: "Read the entrance position and the signature of its QR code",
    method: "get",
    path: "/academies/{academyId}/entrance",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    response: entranceSchema,
    handle: ({ actor }, context) => getEntrance(context, actor.accountId),
  }),

  defineRoute({
    operationId: "setEntrance",
    summary: "Set the entrance position, which issues the first QR code",
    method: "put",
    path: "/academies/{academyId}/entrance",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    body: pointSchema,
    handle: ({ actor, body }, context) => setEntrance(context, actor, body),
  }),

  defineRoute({
    operationId: "reissueEntranceCode",
    summary: "Issue a new entrance QR code and invalidate the previous one",
    method: "post",
    path: "/academies/{academyId}/entrance/code",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    handle: ({ actor }, context) => reissueEntranceCode(context, actor.accountId),
  }),
];
