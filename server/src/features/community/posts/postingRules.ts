import type { Context } from "../../../dependencies.ts";
import { hasPermission } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { findMembership } from "../../identity/sessions/service.ts";
import { authorizeSender } from "../../identity/suspensions/service.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { containsAbusiveWord, containsDoubtfulWord } from "./abusiveWords.ts";
import { findPostedAcademy, upsertWordFilterReport, type PostedAcademy } from "./queries.ts";
import type { Post } from "./schemas.ts";

export const POST_THROTTLE: Throttle = {
  name: "post",
  maxUseCount: 15,
  window: { hours: 1 },
  errorCode: "tooManyPosts",
};

/** An owner may reply to a backlog of reviews and questions at once. */
const OWNER_POST_THROTTLE: Throttle = { ...POST_THROTTLE, name: "ownerPost", maxUseCount: 200 };

/** Applies the rules that every new or edited post shares, and returns its academy. */
export async function validatePost(
  context: Context,
  author: Session,
  academyId: string,
  text: string,
): Promise<PostedAcademy> {
  const sender = await authorizeSender(context, author.userId);
  const academy = await findPostedAcademy(context.db, academyId);
  if (!academy) throw new ApiError("notFound", `academyId ${academyId} does not exist`);
  if (!academy.isOpen) throw new ApiError("postingClosed", `academyId ${academyId} is closed`);
  if (containsAbusiveWord(text)) throw new ApiError("abusiveText", "text has an abusive word");

  // Inside the transaction on purpose: only a stored post counts towards the limit.
  const throttle = academy.owner?.userId === author.userId ? OWNER_POST_THROTTLE : POST_THROTTLE;
  await consumeThrottle(context, throttle, sender);
  return academy;
}

/** A doubtful post is published, and the operator decides on it. */
export async function reportIfDoubtful({ db, clock }: Context, postId: string, text: string) {
  if (containsDoubtfulWord(text)) await upsertWordFilterReport(db, postId, clock.now());
}

/** Only the owner replies to a review. A guest may start a reply to a question, and then signs in. */
export function canReplyTo(viewer: Session | null, kind: Post["kind"], academyId: string): boolean {
  if (kind === "review") {
    const member = viewer && findMembership(viewer, academyId);
    return member ? hasPermission(member.role, "answerPosts") : false;
  }
  return kind === "question" && viewer?.role !== "student";
}
