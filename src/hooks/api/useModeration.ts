import { infiniteQueryOptions, noop, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { blockAuthor, deleteBlock, listBlocks, reportPost } from "../../api/community";
import { CURSOR_PAGING } from "../../cache/cursorPaging";
import { eraseQueries } from "../../cache/eraseQueries";
import { queryClient } from "../../cache/queryClient";
import { createAccountKey } from "../../cache/queryKeys";
import { POST_QUERIES } from "../../cache/queryNames";
import { useSession } from "../../state/session";

function createBlocksQuery(userId: string | null) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: createAccountKey(userId, "blocks"),
    queryFn: ({ pageParam, signal }) => listBlocks(pageParam, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function useBlocks() {
  return useInfiniteQuery(createBlocksQuery(useSession()?.userId ?? null));
}

/** A post does not identify its author, so a block erases every cached post. */
export function useBlockAuthor() {
  const userId = useSession()?.userId ?? null;
  return useMutation({
    mutationFn: blockAuthor,
    onSuccess() {
      for (const name of POST_QUERIES) void eraseQueries(createAccountKey(userId, name));
      queryClient.infiniteQuery({ ...createBlocksQuery(userId), staleTime: 0 }).catch(noop);
    },
  });
}

export function useDeleteBlock() {
  return useMutation({
    mutationFn: deleteBlock,
    meta: { invalidates: ["blocks", ...POST_QUERIES] },
  });
}

export function useReportPost() {
  return useMutation({ mutationFn: reportPost, meta: { invalidates: POST_QUERIES } });
}
