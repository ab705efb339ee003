import { z } from "zod";
import { childParamsSchema } from "../../../domain/fields.ts";
import { allowAdult, allowGuardian } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { listChildSafetyStatuses } from "./guardianQueries.ts";
import { getChildLocation, requestShare } from "./guardianService.ts";
import { childLocationSchema, childSafetyStatusSchema } from "./schemas.ts";

export const guardianRoutes = [
  defineRoute({
    operationId: "listChildSafetyStatuses",
    summary: "List each child's sharing status and recent alarm, without positions",
    method: "get",
    path: "/me/child-safety-statuses",
    access: allowAdult,
    response: z.object({ items: z.array(childSafetyStatusSchema) }),
    handle: async ({ actor }, { db, clock }) => ({
      items: await listChildSafetyStatuses(db, actor.userId, clock.now()),
    }),
  }),

  defineRoute({
    operationId: "getChildLocation",
    summary: "Read a child's shared position, which records a view that the student sees",
    method: "get",
    path: "/children/{childId}/location",
    access: allowGuardian,
    params: childParamsSchema,
    response: childLocationSchema,
    handle: ({ actor, params }, context) => getChildLocation(context, params.childId, actor.userId),
  }),

  defineRoute({
    operationId: "requestLocationShare",
    summary: "Ask a child to share their location",
    method: "post",
    path: "/children/{childId}/location-requests",
    access: allowGuardian,
    isTransactional: false,
    params: childParamsSchema,
    handle: ({ actor, params }, context) => requestShare(context, params.childId, actor.userId),
  }),
];
