import { callApi, type RequestOptions } from "./client";
import type { RequestBody, Schemas } from "./types";

type ReviewInput = RequestBody<"createReview"> & { academyId: string };
type QuestionInput = RequestBody<"createQuestion"> & { academyId: string };
type ReplyInput = RequestBody<"createReply"> & { postId: string };

export function listReviews(
  academyId: string,
  cursor: string | undefined,
  options: RequestOptions,
) {
  return callApi("listReviews", { path: { academyId }, query: { cursor } }, options);
}

export function createReview({ academyId, ...body }: ReviewInput, options: RequestOptions) {
  return callApi("createReview", { path: { academyId }, body }, options);
}

export function updateReview({ academyId, ...body }: ReviewInput) {
  return callApi("updateReview", { path: { academyId }, body });
}

export function listQuestions(
  academyId: string,
  cursor: string | undefined,
  options: RequestOptions,
) {
  return callApi("listQuestions", { path: { academyId }, query: { cursor } }, options);
}

export function createQuestion({ academyId, ...body }: QuestionInput, options: RequestOptions) {
  return callApi("createQuestion", { path: { academyId }, body }, options);
}

export function getThread(postId: string, cursor: string | undefined, options: RequestOptions) {
  return callApi("getThread", { path: { postId }, query: { cursor } }, options);
}

export function createReply({ postId, ...body }: ReplyInput, options: RequestOptions) {
  return callApi("createReply", { path: { postId }, body }, options);
}

export function deletePost(postId: string) {
  return callApi("deletePost", { path: { postId } });
}

export function reportPost({
  postId,
  reason,
}: {
  postId: string;
  reason: Schemas["PostReportReason"];
}) {
  return callApi("reportPost", { path: { postId }, body: { reason } });
}

export function listBlocks(cursor: string | undefined, options: RequestOptions) {
  return callApi("listBlocks", { query: { cursor } }, options);
}

export function blockAuthor(postId: string) {
  return callApi("blockAuthor", { body: { postId } });
}

export function deleteBlock(blockId: string) {
  return callApi("deleteBlock", { path: { blockId } });
}
