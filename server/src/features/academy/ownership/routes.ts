import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAcademyMember, allowAdult } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { findSuccessor, listCandidates, listOwnershipOffers } from "./queries.ts";
import {
  ownershipOfferListSchema,
  ownershipTransferSchema,
  successorBodySchema,
} from "./schemas.ts";
import { declineOffer, nameSuccessor, withdrawTransfer } from "./service.ts";

export const ownershipRoutes: Route[] = [
  defineRoute({
    operationId: "getOwnershipTransfer",
    summary: "Get the named successor, and the members who can be named",
    method: "get",
    path: "/academies/{academyId}/ownership-transfer",
    access: allowAcademyMember("manageAccount"),
    params: academyParamsSchema,
    response: ownershipTransferSchema,
    handle: async ({ actor }, { db }) => ({
      successor: await findSuccessor(db, actor.accountId),
      candidates: await listCandidates(db, actor.accountId),
    }),
  }),

  defineRoute({
    operationId: "nameSuccessor",
    summary: "Name the member who becomes the owner when their verification succeeds",
    method: "put",
    path: "/academies/{academyId}/ownership-transfer",
    access: allowAcademyMember("manageAccount"),
    params: academyParamsSchema,
    body: successorBodySchema,
    handle: ({ actor, body }, context) => nameSuccessor(context, actor, body.memberId),
  }),

  defineRoute({
    operationId: "cancelOwnershipTransfer",
    summary: "Cancel the transfer, and delete the successor's verification request",
    method: "delete",
    path: "/academies/{academyId}/ownership-transfer",
    access: allowAcademyMember("manageAccount"),
    params: academyParamsSchema,
    handle: ({ actor }, context) => withdrawTransfer(context, actor),
  }),

  defineRoute({
    operationId: "listOwnershipOffers",
    summary: "List the academies whose owner named the user as successor",
    method: "get",
    path: "/me/ownership-offers",
    access: allowAdult,
    response: ownershipOfferListSchema,
    handle: async ({ actor }, { db }) => ({ items: await listOwnershipOffers(db, actor.userId) }),
  }),

  defineRoute({
    operationId: "declineOwnershipOffer",
    summary: "Decline to become an academy's owner",
    method: "delete",
    path: "/me/ownership-offers/{academyId}",
    access: allowAdult,
    params: academyParamsSchema,
    handle: ({ actor, params }, context) => declineOffer(context, params.academyId, actor.userId),
  }),
];
