import { allowRoles } from "../../http/access.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { findAcademyName, findUserVerification } from "./queries.ts";
import { ownershipSchema } from "./schemas.ts";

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
];
