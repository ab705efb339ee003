import type { Context } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { hasBlocked } from "../blocks/queries.ts";
import { listReplyRecipientIds, type PostedAcademy } from "./queries.ts";
import type { Post } from "./schemas.ts";

// No text quotes the post, because a notification outlives a hidden or deleted post.
const BODIES_BY_KIND: Record<Post["kind"], LocalizedText> = {
  review: {
    ko: "새 후기가 올라왔어요. 답글을 남겨 보세요.",
    en: "A parent wrote a review. You can reply to it.",
  },
  question: {
    ko: "새 질문이 답변을 기다리고 있어요.",
    en: "A new question is waiting for your answer.",
  },
  reply: {
    ko: "내가 참여한 글에 새 답글이 달렸어요.",
    en: "A thread that you posted in has a new reply.",
  },
};

interface AddedPost {
  academy: PostedAcademy;
  threadId: string;
  authorId: string;
}

function buildContent(kind: Post["kind"], { academy, threadId }: AddedPost) {
  const title = { ko: academy.name, en: academy.name };
  return { kind, academyId: academy.id, recordId: threadId, title, body: BODIES_BY_KIND[kind] };
}

async function shouldNotify({ db }: Context, recipientId: string, { authorId }: AddedPost) {
  return recipientId !== authorId && !(await hasBlocked(db, recipientId, authorId));
}

export async function notifyOfThread(
  context: Context,
  kind: "review" | "question",
  post: AddedPost,
) {
  const { owner } = post.academy;
  if (!owner || !(await shouldNotify(context, owner.userId, post))) return;
  await enqueueNotification(context, {
    ...buildContent(kind, post),
    recipients: "members",
    accountId: owner.accountId,
    permission: "answerPosts",
  });
}

export async function notifyOfReply(context: Context, post: AddedPost) {
  const recipients = await listReplyRecipientIds(context.db, post.threadId, post.authorId);
  await enqueueNotification(context, { ...buildContent("reply", post), recipients });
}
