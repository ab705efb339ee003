import { allowAdult } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { householdSchema } from "./schemas.ts";
import { getHousehold } from "./service.ts";

export const householdRoutes = [
  // The app derives the monthly totals, so that they include its edits that are still queued.
  defineRoute({
    operationId: "getHousehold",
    summary: "Get the family dashboard: children, enrollments, fee history and averages",
    method: "get",
    path: "/me/household",
    access: allowAdult,
    response: householdSchema,
    handle: ({ actor }, context) => getHousehold(context, actor.userId),
  }),
];
