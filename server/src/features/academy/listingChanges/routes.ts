import { academyParamsSchema } from "../../../domain/fields.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { allowAcademyMember } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { deleteChangeRequest, listChangeRequests } from "./queries.ts";
import {
  changeRequestListSchema,
  changeRequestParamsSchema,
  listingChangesSchema,
} from "./schemas.ts";
import { requestListingChanges } from "./service.ts";

export const listingChangeRoutes: Route[] = [
  defineRoute({
    operationId: "listListingChangeRequests",
    summary: "List the requests for a new name or address, with their outcomes",
    method: "get",
    path: "/academies/{academyId}/change-requests",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    response: changeRequestListSchema,
    handle: async ({ actor }, { db }) => ({ items: await listChangeRequests(db, actor.accountId) }),
  }),

  defineRoute({
    operationId: "requestListingChanges",
    summary: "Ask the operator for a new name or address, replacing an earlier request for it",
    method: "post",
    path: "/academies/{academyId}/change-requests",
    access: allowAcademyMember("editListing"),
    params: academyParamsSchema,
    body: listingChangesSchema,
    handle: ({ actor, body }, context) => requestListingChanges(context, actor, body),
  }),

  defineRoute({
    operationId: "deleteListingChangeRequest",
    summary: "Withdraw a pending request, or dismiss a settled one",
    method: "delete",
    path: "/academies/{academyId}/change-requests/{requestId}",
    access: allowAcademyMember("editListing"),
    params: changeRequestParamsSchema,
    async handle({ actor, params: { requestId } }, { db }) {
      if (await deleteChangeRequest(db, actor.accountId, requestId)) return;
      throw new ApiError("notFound", `accountId ${actor.accountId} has no requestId ${requestId}`);
    },
  }),
];
