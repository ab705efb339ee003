import type { Context } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { hasBlocked } from "../blocks/queries.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import type { PostedAcademy } from "./queries.ts";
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
  reply: { ko: "내 글에 답글이 달렸어요.", en: "Your post has a new reply." },
};

interface PostNotification {
  kind: Post["kind"];
  academy: PostedAcademy;
  threadId: string;
  authorId: string;
  recipientId: string | null;
}

export async function notifyOfPost(context: Context, notification: PostNotification) {
  const { kind, academy, threadId, authorId, recipientId } = notification;
  if (recipientId === null || recipientId === authorId) return;
  if (await hasBlocked(context.db, recipientId, authorId)) return;

  await enqueueNotification(context, {
    kind,
    recipients: [recipientId],
    academyId: academy.id,
    recordId: threadId,
    title: { ko: academy.name, en: academy.name },
    body: BODIES_BY_KIND[kind],
  });
}
