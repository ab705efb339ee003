import { z } from "zod";
import { idSchema } from "../../../domain/fields.ts";
import { allowUser } from "../../../http/access.ts";
import { defineRoute, type Route } from "../../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../../http/pagination.ts";
import { postParamsSchema } from "../posts/schemas.ts";
import { deleteBlock, listBlocks } from "../blocks/queries.ts";
import { blockSchema } from "../blocks/schemas.ts";
import { postReportReasonSchema } from "./schemas.ts";
import { blockAuthor, reportPost } from "./service.ts";

export const moderationRoutes: Route[] = [
  defineRoute({
    operationId: "listBlocks",
    summary: "List the users whom the user blocked, newest first",
    method: "get",
    path: "/me/blocks",
    access: allowUser,
    query: pageQuerySchema,
    response: createPageSchema(blockSchema),
    handle: ({ actor, query }, { db }) => listBlocks(db, actor.userId, query),
  }),
  defineRoute({
    operationId: "blockAuthor",
    summary: "Block the author of a post",
    method: "post",
    path: "/me/blocks",
    access: allowUser,
    body: z.object({ postId: idSchema }),
    handle: ({ actor, body }, context) => blockAuthor(context, actor.userId, body.postId),
  }),
  defineRoute({
    operationId: "deleteBlock",
    summary: "Unblock a user",
    method: "delete",
    path: "/me/blocks/{blockId}",
    access: allowUser,
    params: z.object({ blockId: idSchema }),
    handle: ({ actor, params }, { db }) => deleteBlock(db, actor.userId, params.blockId),
  }),
  defineRoute({
    operationId: "reportPost",
    summary: "Report a post to the operator",
    method: "put",
    path: "/posts/{postId}/report",
    access: allowUser,
    params: postParamsSchema,
    body: z.object({ reason: postReportReasonSchema }),
    handle: ({ actor, params, body }, context) =>
      reportPost(context, actor.userId, params.postId, body.reason),
  }),
];
