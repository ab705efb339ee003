import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createPage, getCreationSortKey, type PageQuery } from "../../../http/pagination.ts";
import { refreshPostCounts } from "../../academy/postCounts/queries.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { notifyOfReply } from "./notifications.ts";
import { canReplyTo, reportIfDoubtful, validatePost } from "./postingRules.ts";
import { deleteVisiblePost, findThread, insertPost, lockVisiblePost } from "./queries.ts";
import type { ThreadPage } from "./schemas.ts";

export async function getThread(
  { db }: Context,
  viewer: Session | null,
  postId: string,
  pageQuery: PageQuery,
): Promise<ThreadPage> {
  const thread = await findThread(db, postId, viewer?.userId ?? null, pageQuery);
  if (!thread) throw new ApiError("notFound", `postId ${postId} is not a visible thread`);

  const { academy, isAcademyOpen, replies, ...post } = thread;
  const canReply = isAcademyOpen && canReplyTo(viewer, post.kind, academy.id);
  return { post, academy, canReply, ...createPage(replies, pageQuery.limit, getCreationSortKey) };
}

export async function createReply(context: Context, author: Session, postId: string, text: string) {
  const { db, clock } = context;
  const authorId = author.userId;
  const parentPost = await lockVisiblePost(db, postId, authorId);
  if (!parentPost) throw new ApiError("notFound", `postId ${postId} is not visible`);

  const { academyId, kind } = parentPost;
  if (!canReplyTo(author, kind, academyId)) {
    throw new ApiError("forbidden", `user cannot reply to postId ${postId} of kind ${kind}`);
  }
  const academy = await validatePost(context, author, academyId, text);
  const accountId = academy.owner?.userId === authorId ? academy.owner.accountId : undefined;
  const reply = await insertPost(
    db,
    { academyId, kind: "reply", authorId, text, parentPostId: postId, accountId },
    clock.now(),
  );
  await reportIfDoubtful(context, reply.id, text);
  await notifyOfReply(context, { academy, threadId: postId, authorId });
  return reply;
}

export async function deletePost({ db }: Context, author: Session, postId: string) {
  const post = await deleteVisiblePost(db, postId, author.userId);
  if (!post) throw new ApiError("notFound", `postId ${postId} is not a visible post of the user`);
  await refreshPostCounts(db, [post.academyId]);
}
