import { childParamsSchema } from "../../../domain/fields.ts";
import { allowAdult, allowGuardian } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { childChangesSchema, newChildSchema } from "./schemas.ts";
import { addChild, editChild } from "./service.ts";

export const childRoutes = [
  defineRoute({
    operationId: "createChild",
    summary: "Add a child, with the caller as primary guardian",
    method: "post",
    path: "/children",
    access: allowAdult,
    body: newChildSchema,
    handle: ({ actor, body }, context) => addChild(context, actor.userId, body),
  }),

  defineRoute({
    operationId: "updateChild",
    summary: "Change fields of a child",
    method: "patch",
    path: "/children/{childId}",
    access: allowGuardian,
    params: childParamsSchema,
    body: childChangesSchema,
    handle: ({ params, body }, context) => editChild(context, params.childId, body),
  }),
];
