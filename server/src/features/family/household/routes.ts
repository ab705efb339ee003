import { allowAdult } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { getHousehold } from "./queries.ts";
import { householdSchema } from "./schemas.ts";

export const householdRoutes = [
  // The app derives the monthly totals, so that they include its edits that are still queued.
  defineRoute({
    operationId: "getHousehold",
    summary: "Get the family dashboard: children, enrollments, fee history and averages",
    method: "get",
    path: "/me/household",
    access: allowAdult,
    response: householdSchema,
    handle: ({ actor }, { db }) => getHousehold(db, actor.userId),
  }),
];
