import { allowAdult } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { familyTuitionSchema } from "./schemas.ts";
import { getFamilyTuition } from "./service.ts";

export const familyTuitionRoutes = [
  defineRoute({
    operationId: "getFamilyTuition",
    summary: "Read the linked academies' invoices and each enrollment's refund estimates",
    method: "get",
    path: "/me/tuition",
    access: allowAdult,
    response: familyTuitionSchema,
    handle: ({ actor }, context) => getFamilyTuition(context, actor.childIds),
  }),
];
