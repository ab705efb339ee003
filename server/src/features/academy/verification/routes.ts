import { allowRoles } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { findAcademyName } from "./ownershipQueries.ts";
import { deleteUnapprovedVerification, findUserVerification } from "./queries.ts";
import { verificationRequestSchema, ownershipSchema } from "./schemas.ts";
import { submitVerification } from "./service.ts";

export const verificationRoutes: Route[] = [
  defineRoute({
    operationId: "getOwnership",
    summary: "Get the director's verified academy, or else the state of their verification",
    method: "get",
    path: "/me/ownership",
    access: allowRoles("director"),
    response: ownershipSchema,
    handle: async ({ actor }, { db }) =>
      actor.ownedAcademyId
        ? { academy: await findAcademyName(db, actor.ownedAcademyId), verification: null }
        : { academy: null, verification: await findUserVerification(db, actor.userId) },
  }),

  defineRoute({
    operationId: "submitVerification",
    summary:
      "Request verification for a listing or an unlisted study room, replacing an earlier request",
    method: "put",
    path: "/me/verification",
    access: allowRoles("director"),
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
    access: allowRoles("director"),
    handle: ({ actor }, { db }) => deleteUnapprovedVerification(db, actor.userId),
  }),
];
