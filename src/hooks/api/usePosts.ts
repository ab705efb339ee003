import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import {
  createQuestion,
  createReply,
  createReview,
  deletePost,
  getThread,
  listQuestions,
  listReviews,
  updateReview,
} from "../../api/community";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { useAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES, PUBLIC_LISTING_QUERIES } from "../../cache/queryNames";
import { useIdempotentMutation } from "./useIdempotentMutation";

// Posts are public, but their queries have account keys because the user's blocks filter them.

export function useReviews(academyId: string) {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: useAccountKey("reviews", academyId),
    queryFn: ({ pageParam, signal }) => listReviews(academyId, pageParam, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useQuestions(academyId: string) {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: useAccountKey("questions", academyId),
    queryFn: ({ pageParam, signal }) => listQuestions(academyId, pageParam, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useThread(postId: string) {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: useAccountKey("thread", postId),
    queryFn: ({ pageParam, signal }) => getThread(postId, pageParam, { signal }),
    staleTime: 0,
  });
}

export function useCreateReview() {
  return useIdempotentMutation(createReview, {
    invalidates: [...POST_QUERIES, ...PUBLIC_LISTING_QUERIES],
  });
}

export function useUpdateReview() {
  return useMutation({
    mutationFn: updateReview,
    meta: { invalidates: [...POST_QUERIES, ...PUBLIC_LISTING_QUERIES] },
  });
}

export function useCreateQuestion() {
  return useIdempotentMutation(createQuestion, { invalidates: ["questions"] });
}

export function useCreateReply() {
  return useIdempotentMutation(createReply, { invalidates: POST_QUERIES });
}

export function useDeletePost() {
  return useMutation({
    mutationFn: deletePost,
    meta: { invalidates: [...POST_QUERIES, ...PUBLIC_LISTING_QUERIES] },
  });
}
