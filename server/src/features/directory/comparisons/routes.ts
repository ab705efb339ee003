import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { getComparison, saveComparison } from "./queries.ts";
import { comparisonSchema } from "./schemas.ts";

export const comparisonRoutes: Route[] = [
  defineRoute({
    operationId: "getComparison",
    summary: "Read the user's saved comparison",
    method: "get",
    path: "/me/comparison",
    access: allowUser,
    response: comparisonSchema,
    handle: ({ actor }, { db }) => getComparison(db, actor.userId),
  }),
  defineRoute({
    operationId: "saveComparison",
    summary: "Replace the user's saved comparison",
    method: "put",
    path: "/me/comparison",
    access: allowUser,
    body: comparisonSchema,
    handle: ({ actor, body }, { db }) => saveComparison(db, actor.userId, body),
  }),
];
