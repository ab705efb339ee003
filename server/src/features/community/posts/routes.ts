import { allowAdult, allowGuestOrUser, allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { pageQuerySchema } from "../../../http/pagination.ts";
import {
  createdPostSchema,
  postBodySchema,
  postParamsSchema,
  threadPageSchema,
} from "./schemas.ts";
import { createReply, deletePost, getThread } from "./service.ts";

export const postRoutes: Route[] = [
  defineRoute({
    operationId: "getThread",
    summary: "Read a review or a question with its replies, oldest first",
    method: "get",
    path: "/posts/{postId}",
    access: allowGuestOrUser,
    params: postParamsSchema,
    query: pageQuerySchema,
    response: threadPageSchema,
    handle: ({ actor, params, query }, context) => getThread(context, actor, params.postId, query),
  }),
  defineRoute({
    operationId: "createReply",
    summary: "Reply to a question, or as the academy's owner to a review",
    method: "post",
    path: "/posts/{postId}/replies",
    access: allowAdult,
    params: postParamsSchema,
    body: postBodySchema,
    response: createdPostSchema,
    handle: ({ actor, params, body }, context) =>
      createReply(context, actor, params.postId, body.text),
  }),
  defineRoute({
    operationId: "deletePost",
    summary: "Delete the user's own post with its replies",
    method: "delete",
    path: "/posts/{postId}",
    access: allowUser,
    params: postParamsSchema,
    handle: ({ actor, params }, context) => deletePost(context, actor, params.postId),
  }),
];
