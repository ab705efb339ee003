import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { deletionQuerySchema, profileChangesSchema, profileSchema } from "./schemas.ts";
import { deleteAccount, getProfile, updateProfile } from "./service.ts";

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: "getProfile",
    summary: "Read the user's profile with their children or guardians",
    method: "get",
    path: "/me",
    access: allowUser,
    response: profileSchema,
    handle: ({ actor }, context) => getProfile(context, actor.userId),
  }),
  defineRoute({
    operationId: "updateProfile",
    summary: "Change fields of the user's profile",
    method: "patch",
    path: "/me",
    access: allowUser,
    body: profileChangesSchema,
    handle: ({ actor, body }, context) => updateProfile(context, actor.userId, body),
  }),
  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the account and its personal data",
    method: "delete",
    path: "/me",
    access: allowUser,
    query: deletionQuerySchema,
    handle: ({ actor, query }, context) => deleteAccount(context, actor.userId, query),
  }),
];
