import { academyParamsSchema } from "../../../domain/fields.ts";
import { allowAdult, allowGuestOrUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { pageQuerySchema } from "../../../http/pagination.ts";
import { createdPostSchema } from "../posts/schemas.ts";
import { reviewBodySchema, reviewPageSchema } from "./schemas.ts";
import { createReview, listReviews, updateReview } from "./service.ts";

export const reviewRoutes: Route[] = [
  defineRoute({
    operationId: "listReviews",
    summary: "List an academy's reviews, newest first, with the rating summary",
    method: "get",
    path: "/academies/{academyId}/reviews",
    access: allowGuestOrUser,
    params: academyParamsSchema,
    query: pageQuerySchema,
    response: reviewPageSchema,
    handle: ({ actor, params, query }, context) =>
      listReviews(context, actor, params.academyId, query),
  }),
  defineRoute({
    operationId: "createReview",
    summary: "Write the parent's one review of an academy",
    method: "post",
    path: "/academies/{academyId}/reviews",
    access: allowAdult,
    params: academyParamsSchema,
    body: reviewBodySchema,
    response: createdPostSchema,
    handle: ({ actor, params, body }, context) =>
      createReview(context, actor, params.academyId, body),
  }),
  defineRoute({
    operationId: "updateReview",
    summary: "Edit the parent's review of an academy",
    method: "put",
    path: "/me/reviews/{academyId}",
    access: allowAdult,
    params: academyParamsSchema,
    body: reviewBodySchema,
    handle: ({ actor, params, body }, context) =>
      updateReview(context, actor, params.academyId, body),
  }),
];
