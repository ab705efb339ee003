import { allowAdult } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { familyTuitionSchema, refundEstimateListSchema } from "./schemas.ts";
import { getFamilyTuition, listRefundEstimates } from "./service.ts";

export const familyTuitionRoutes = [
  defineRoute({
    operationId: "getFamilyTuition",
    summary: "Read the linked academies' invoices and the months that they have not billed",
    method: "get",
    path: "/me/tuition",
    access: allowAdult,
    response: familyTuitionSchema,
    handle: ({ actor }, context) => getFamilyTuition(context, actor.childIds),
  }),
  defineRoute({
    operationId: "listRefundEstimates",
    summary: "List the refund estimates of each enrollment's current and next teaching periods",
    method: "get",
    path: "/me/refund-estimates",
    access: allowAdult,
    response: refundEstimateListSchema,
    handle: async ({ actor }, context) => ({
      items: await listRefundEstimates(context, actor.childIds),
    }),
  }),
];
