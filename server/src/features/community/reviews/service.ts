import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createPage, getCreationSortKey, type PageQuery } from "../../../http/pagination.ts";
import { refreshPostCounts } from "../../academy/postCounts/queries.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { findMembership } from "../../identity/sessions/service.ts";
import { getMailboxUser } from "../../identity/suspensions/mailbox.ts";
import { notifyOfThread } from "../posts/notifications.ts";
import { canReplyTo, reportIfDoubtful, validatePost } from "../posts/postingRules.ts";
import { insertReviewMailbox } from "./mailboxQueries.ts";
import { findReviewPage, insertReview, updateReviewContent } from "./queries.ts";
import type { ReviewBody, ReviewPage } from "./schemas.ts";
import { summarizeRatings } from "./summarizeRatings.ts";

export async function listReviews(
  { db }: Context,
  viewer: Session | null,
  academyId: string,
  pageQuery: PageQuery,
): Promise<ReviewPage> {
  const row = await findReviewPage(db, academyId, viewer?.userId ?? null, pageQuery);
  if (!row) throw new ApiError("notFound", `academyId ${academyId} does not exist`);

  const canReply = row.isAcademyOpen && canReplyTo(viewer, "review", academyId);
  const reviews = row.reviews.map((review) => ({ ...review, canReply }));
  return {
    ...createPage(reviews, pageQuery.limit, getCreationSortKey),
    summary: summarizeRatings(row.ratingCounts, row.blockedRatings),
    ownReview: row.ownReview,
  };
}

function assertNotMember(author: Session, academyId: string): void {
  if (findMembership(author, academyId)) {
    throw new ApiError("ownAcademyReview", `user is a member of academyId ${academyId}`);
  }
}

export async function createReview(
  context: Context,
  author: Session,
  academyId: string,
  body: ReviewBody,
) {
  const { db, clock } = context;
  const authorId = author.userId;
  assertNotMember(author, academyId);
  const academy = await validatePost(context, author, academyId, body.text);
  const review = await insertReview(db, { ...body, academyId, authorId }, clock.now());
  if (!review) throw new ApiError("reviewExists", `user has a review of academyId ${academyId}`);
  const { mailboxHash } = await getMailboxUser(context, authorId);
  if (!(await insertReviewMailbox(db, review.id, mailboxHash))) {
    throw new ApiError("mailboxReviewExists", `mailbox has a review of academyId ${academyId}`);
  }

  await reportIfDoubtful(context, review.id, body.text);
  await notifyOfThread(context, "review", { academy, threadId: review.id, authorId });
  await refreshPostCounts(db, [academyId]);
  return review;
}

export async function updateReview(
  context: Context,
  author: Session,
  academyId: string,
  body: ReviewBody,
) {
  const { db, clock } = context;
  const authorId = author.userId;
  assertNotMember(author, academyId);
  await validatePost(context, author, academyId, body.text);
  const review = await updateReviewContent(db, { ...body, academyId, authorId }, clock.now());
  if (!review) throw new ApiError("notFound", `user has no review of academyId ${academyId}`);
  if (review.isHidden) {
    throw new ApiError("reviewHidden", `user's review of academyId ${academyId} is hidden`);
  }
  await reportIfDoubtful(context, review.id, body.text);
  await refreshPostCounts(db, [academyId]);
}
