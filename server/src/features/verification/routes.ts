import { allowRoles } from "../../http/access.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { findAcademyName } from "./ownershipQueries.ts";
import { deleteUnverifiedClaim, findUserVerification } from "./queries.ts";
import { claimSchema, ownershipSchema } from "./schemas.ts";
import { submitClaim } from "./service.ts";

export const verificationRoutes: Route[] = [
  defineRoute({
    operationId: "getOwnership",
    summary: "Get the director's verified academy, or else the state of their claim",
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
    operationId: "submitClaim",
    summary: "Claim a listing or an unlisted study room, replacing an earlier claim",
    method: "put",
    path: "/me/verification",
    access: allowRoles("director"),
    isTransactional: false,
    body: claimSchema,
    handle: ({ actor, body, clientAddress }, context) =>
      submitClaim(context, actor, body, clientAddress),
  }),

  defineRoute({
    operationId: "withdrawClaim",
    summary: "Delete a pending or rejected claim",
    method: "delete",
    path: "/me/verification",
    access: allowRoles("director"),
    handle: ({ actor }, { db }) => deleteUnverifiedClaim(db, actor.userId),
  }),
];
