import { z } from "zod";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { recordTermsAcceptance } from "./queries.ts";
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
    operationId: "acceptTerms",
    summary: "Accept the current terms and privacy policy",
    method: "put",
    path: "/me/terms-acceptance",
    access: allowUser,
    body: z.object({ termsVersion: z.literal(TERMS_VERSION) }),
    handle: ({ actor, body }, { db, clock }) =>
      recordTermsAcceptance(db, actor.userId, body.termsVersion, clock.now()),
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
