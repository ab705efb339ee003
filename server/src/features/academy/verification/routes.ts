import { allowAdult } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { listMemberships } from "../members/service.ts";
import { deleteUnapprovedVerification, findUnapprovedVerification } from "./queries.ts";
import { membershipListSchema, verificationRequestSchema } from "./schemas.ts";
import { submitVerification } from "./service.ts";

export const verificationRoutes: Route[] = [
  defineRoute({
    operationId: "listMemberships",
    summary: "List the user's academies, and the state of their verification",
    method: "get",
    path: "/me/memberships",
    access: allowAdult,
    response: membershipListSchema,
    handle: async ({ actor }, { db }) => ({
      memberships: await listMemberships(db, actor.userId),
      verification: await findUnapprovedVerification(db, actor.userId),
    }),
  }),

  defineRoute({
    operationId: "submitVerification",
    summary: "Request verification for an existing or a new listing, replacing an earlier request",
    method: "put",
    path: "/me/verification",
    access: allowAdult,
    isTransactional: false,
    body: verificationRequestSchema,
    handle: ({ actor, body, clientAddress }, context) =>
      submitVerification(context, actor, body, clientAddress),
  }),

  defineRoute({
    operationId: "withdrawVerification",
    summary: "Delete a pending or rejected verification",
    method: "delete",
    path: "/me/verification",
    access: allowAdult,
    handle: ({ actor }, { db }) => deleteUnapprovedVerification(db, actor.userId),
  }),
];
