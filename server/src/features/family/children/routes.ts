import { childParamsSchema } from "../../../domain/fields.ts";
import { allowGuardian, allowRoles } from "../../../http/access.ts";
import { defineRoute } from "../../../http/defineRoute.ts";
import { childChangesSchema, newChildSchema } from "./schemas.ts";
import { addChild, editChild, removeChild } from "./service.ts";

export const childRoutes = [
  defineRoute({
    operationId: "createChild",
    summary: "Add a child, with the caller as primary guardian",
    method: "post",
    path: "/children",
    access: allowRoles("parent"),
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

  defineRoute({
    operationId: "deleteChild",
    summary: "Delete a child and their records, as the primary guardian",
    method: "delete",
    path: "/children/{childId}",
    access: allowGuardian,
    params: childParamsSchema,
    handle: ({ actor, params }, context) => removeChild(context, actor.userId, params.childId),
  }),
];
