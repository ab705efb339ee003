import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyOwner } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { entranceSchema, pointSchema } from "./schemas.ts";
import { getEntrance, reissueEntranceCode, setEntrance } from "./service.ts";

export const entranceRoutes = [
  defineRoute({
    operationId: "getEntrance",
    summary: "Read the entrance position and the signature of its QR code",
    method: "get",
    path: "/academies/{academyId}/entrance",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    response: entranceSchema,
    handle: ({ params }, context) => getEntrance(context, params.academyId),
  }),

  defineRoute({
    operationId: "setEntrance",
    summary: "Set the entrance position, which issues the first QR code",
    method: "put",
    path: "/academies/{academyId}/entrance",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    body: pointSchema,
    handle: ({ params, body }, context) => setEntrance(context, params.academyId, body),
  }),

  defineRoute({
    operationId: "reissueEntranceCode",
    summary: "Issue a new entrance QR code and invalidate the previous one",
    method: "post",
    path: "/academies/{academyId}/entrance/code",
    access: allowAcademyOwner,
    params: academyParamsSchema,
    handle: ({ params }, context) => reissueEntranceCode(context, params.academyId),
  }),
];
