import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { authorizeSender } from "../../identity/suspensions/service.ts";
import { lockVisiblePost } from "../posts/queries.ts";
import { insertBlock } from "../blocks/queries.ts";
import { upsertPostReport } from "./reportQueries.ts";
import type { PostReportReason } from "./schemas.ts";

/** Reads as a guest, so that a repeated block or a report after a block still finds the post. */
async function lockOtherUserPost({ db }: Context, userId: string, postId: string) {
  const post = await lockVisiblePost(db, postId, null);
  if (!post) throw new ApiError("notFound", `postId ${postId} is not visible`);
  if (post.authorId === userId) throw new ApiError("forbidden", `user wrote postId ${postId}`);
  return post;
}

export async function blockAuthor(context: Context, userId: string, postId: string) {
  const { authorId } = await lockOtherUserPost(context, userId, postId);
  if (!authorId) throw new ApiError("notFound", `postId ${postId} has no author`);
  await insertBlock(context.db, userId, authorId, context.clock.now());
}

export async function reportPost(
  context: Context,
  reporterId: string,
  postId: string,
  reason: PostReportReason,
) {
  await authorizeSender(context, reporterId);
  await lockOtherUserPost(context, reporterId, postId);
  await upsertPostReport(context.db, { postId, reporterId, reason }, context.clock.now());
}
